import { DataTypes, Op } from 'sequelize';
import { uuidKey } from '../columns.js';

const { BIGINT, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function define(sequelize) {
  sequelize.define('Conversation', {
    id: uuidKey(),
    position: BIGINT,
    firstId: UUID,
    secondId: UUID,
    messageCount: INTEGER,
    unreadBy: UUID,
  });
  sequelize.define('Message', {
    id: uuidKey(),
    conversationId: UUID,
    position: INTEGER,
    senderId: UUID,
    text: TEXT,
    sentAt: DATE,
  });
}

export function associate({ Conversation, Member, Message }) {
  Conversation.belongsTo(Member, { as: 'first' });
  Conversation.belongsTo(Member, { as: 'second' });
  Conversation.hasOne(Message, {
    as: 'lastMessage',
    foreignKey: 'conversationId',
    scope: { position: { [Op.col]: 'Conversation.message_count' } },
  });
}
