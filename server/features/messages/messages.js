import { randomUUID } from 'node:crypto';
import { UniqueConstraintError } from 'sequelize';
import { readPage } from '../../services/paging.js';
import { invalid } from '../../services/refusal.js';
import { blockedEitherWay } from '../community/members.js';
import { blocked } from './blocks.js';
import { OTHER_MEMBER_ID, readConversation } from './conversations.js';

const MESSAGE = `id, conversation_id AS "conversationId", position, sender_id AS "senderId", text,
  sent_at AS "sentAt", 'sent' AS state`;

// One statement, so that the conversation's lock hands out positions in order and a failure uses none.
const APPEND = `
  WITH turn AS (
    UPDATE conversations SET position = DEFAULT, message_count = message_count + 1,
      unread_by = ${OTHER_MEMBER_ID}
    WHERE id = $2 AND $1 IN (first_id, second_id)
      AND ${OTHER_MEMBER_ID} NOT IN ${blockedEitherWay('$1')}
    RETURNING message_count, unread_by
  )
  INSERT INTO messages (sender_id, conversation_id, id, text, sent_at, position)
  SELECT $1, $2, $3, $4, $5, message_count FROM turn
  RETURNING ${MESSAGE}, (SELECT unread_by FROM turn) AS "recipientId"`;

export async function listMessages(context, readerId, conversationId, cursor) {
  await readConversation(context, readerId, conversationId);
  return readPage(context.db, {
    sql: `SELECT ${MESSAGE} FROM messages WHERE conversation_id = $1`,
    bind: [conversationId],
    cursor,
    size: 50,
  });
}

/** Stores a message once, however often its `id` is sent. Returns `{message, recipientId, isRepeat}`. */
export async function storeMessage(context, senderId, { id, conversationId, text }) {
  const { db, now } = context;
  const names = [senderId, conversationId, id ?? randomUUID()];
  let isIdTaken = false;
  try {
    const [appended] = await db.query(APPEND, [...names, text, new Date(now())]);
    if (appended) {
      const { recipientId, ...message } = appended;
      return { message, recipientId, isRepeat: false };
    }
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    isIdTaken = true;
  }

  const { member } = await readConversation(context, senderId, conversationId);
  const [message] = await db.query(
    `SELECT ${MESSAGE} FROM messages WHERE sender_id = $1 AND conversation_id = $2 AND id = $3`,
    names,
  );
  if (message) return { message, recipientId: member.id, isRepeat: true };
  throw isIdTaken ? invalid({ id: 'This id belongs to another message.' }) : blocked();
}
