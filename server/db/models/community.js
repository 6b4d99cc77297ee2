import { DataTypes } from 'sequelize';
import { textKey, uuidKey } from '../columns.js';

const { BOOLEAN, DATE, REAL, TEXT, UUID } = DataTypes;

export function define(sequelize) {
  sequelize.define('Photo', {
    key: textKey(),
    memberId: UUID,
    ratio: REAL,
    inUse: BOOLEAN,
    createdAt: DATE,
  });
  sequelize.define('Post', {
    id: uuidKey(),
    authorId: UUID,
    text: TEXT,
    photo: TEXT,
    hidden: BOOLEAN,
    createdAt: DATE,
  });
  sequelize.define('Comment', {
    id: uuidKey(),
    postId: UUID,
    authorId: UUID,
    text: TEXT,
    createdAt: DATE,
  });
  sequelize.define('Like', { postId: uuidKey(), memberId: uuidKey() });
  sequelize.define('Block', { blockerId: uuidKey(), blockedId: uuidKey() });
  sequelize.define('Report', {
    id: uuidKey(),
    reporterId: UUID,
    memberId: UUID,
    postId: UUID,
    reason: TEXT,
    createdAt: DATE,
  });
}
