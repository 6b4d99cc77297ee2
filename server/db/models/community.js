import { DataTypes } from 'sequelize';
import { textKey, uuidKey } from '../columns.js';

const { BIGINT, BOOLEAN, DATE, REAL, TEXT, UUID } = DataTypes;

export function define(sequelize) {
  sequelize.define('Photo', {
    key: textKey(),
    memberId: UUID,
    ratio: REAL,
    inUse: BOOLEAN,
    createdAt: DATE,
  });
  sequelize.define('DiscardedFile', { key: textKey() });
  sequelize.define('Post', {
    id: uuidKey(),
    position: BIGINT,
    authorId: UUID,
    text: TEXT,
    photo: TEXT,
    hidden: { type: BOOLEAN, defaultValue: false },
    createdAt: DATE,
  });
  sequelize.define('Comment', {
    id: uuidKey(),
    position: BIGINT,
    postId: UUID,
    authorId: UUID,
    text: TEXT,
    hidden: { type: BOOLEAN, defaultValue: false },
    createdAt: DATE,
  });
  sequelize.define('Like', { postId: uuidKey(), memberId: uuidKey() });
  sequelize.define('Block', { blockerId: uuidKey(), blockedId: uuidKey(), knownName: TEXT });
  sequelize.define('Report', {
    id: uuidKey(),
    reporterId: UUID,
    memberId: UUID,
    postId: UUID,
    commentId: UUID,
    text: TEXT,
    reason: TEXT,
    createdAt: DATE,
    closedAt: DATE,
  });
}

export function associate({ Block, Comment, Like, Member, Photo, Post, Report }) {
  Post.belongsTo(Member, { as: 'author' });
  Post.belongsTo(Photo, { as: 'upload', foreignKey: 'photo' });
  Post.hasOne(Like, { as: 'readersLike', foreignKey: 'postId' });
  Post.hasOne(Block, { as: 'authorsBlock', sourceKey: 'authorId', foreignKey: 'blockerId' });
  Comment.belongsTo(Post, { as: 'post' });
  Comment.belongsTo(Member, { as: 'author' });
  Block.belongsTo(Member, { as: 'blocked' });
  Report.belongsTo(Member, { as: 'reporter' });
  Report.belongsTo(Member, { as: 'member' });
  Report.belongsTo(Post, { as: 'post' });
  Report.belongsTo(Comment, { as: 'comment' });
}
