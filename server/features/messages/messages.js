import { randomUUID } from 'node:crypto';
import { UniqueConstraintError } from 'sequelize';
import { readPage } from '../../services/paging.js';
import { invalid } from '../../services/refusal.js';
import { blocked } from './blocks.js';
import { partnerIn } from './conversations.js';

// One statement, so that the conversation's lock hands out positions in order and a failure uses none.
const APPEND = `
  WITH turn AS (
    UPDATE conversations SET position = DEFAULT, message_count = message_count + 1,
      unread_by = CASE WHEN first_id = $senderId THEN second_id ELSE first_id END
    WHERE id = $conversationId AND $senderId IN (first_id, second_id) AND NOT EXISTS (
      SELECT FROM blocks
      WHERE (blocker_id, blocked_id) IN ((first_id, second_id), (second_id, first_id))
    )
    RETURNING message_count, unread_by
  )
  INSERT INTO messages (sender_id, conversation_id, id, text, sent_at, position)
  SELECT $senderId, $conversationId, $id, $text, $sentAt, message_count FROM turn
  RETURNING position, (SELECT unread_by FROM turn) AS "recipientId"`;

const presentMessage = (message) => ({ ...message, state: 'sent' });

export async function listMessages(context, readerId, conversationId, cursor) {
  await partnerIn(context, readerId, conversationId);
  const { rows, nextCursor } = await readPage(context.db.Message, {
    where: { conversationId },
    cursor,
    size: 50,
  });
  return { items: rows.map(presentMessage), nextCursor };
}

/** Stores a message once, however often its `id` is sent. Returns `{message, recipientId, isRepeat}`. */
export async function storeMessage(context, senderId, { id, conversationId, text }) {
  const { db, now } = context;
  const where = { id: id ?? randomUUID(), conversationId, senderId };
  let isIdTaken = false;
  try {
    const fields = { ...where, text, sentAt: new Date(now()) };
    const [appended] = await db.query(APPEND, fields);
    if (appended) {
      const { position, recipientId } = appended;
      return { message: presentMessage({ ...fields, position }), recipientId, isRepeat: false };
    }
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    isIdTaken = true;
  }

  const recipientId = await partnerIn(context, senderId, conversationId);
  const stored = await db.Message.findOne({ where, raw: true });
  if (stored) return { message: presentMessage(stored), recipientId, isRepeat: true };
  throw isIdTaken ? invalid({ id: 'This id belongs to another message.' }) : blocked();
}
