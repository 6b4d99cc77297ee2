import { randomUUID } from 'node:crypto';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import {
  IS_BLOCKED,
  presentMember,
  PUBLIC_MEMBER,
  requireOtherMember,
} from '../community/members.js';
import { requireNoBlock } from './blocks.js';

const PREVIEW_CHARACTERS = 44;

/** SQL for the id of a conversation's other member, given the one bound as $1. */
export const OTHER_MEMBER_ID = 'CASE WHEN first_id = $1 THEN second_id ELSE first_id END';

// Unlike a join, this runs only for the rows that make the page.
const latest = (column) =>
  `(SELECT ${column} FROM messages WHERE conversation_id = conversations.id AND position = message_count)`;

// The conversations of the reader, bound as $1. `member` is the other one in each.
const HER_CONVERSATIONS = `
  SELECT conversations.id, position, ARRAY[first_id, second_id] AS "memberIds",
    ${PUBLIC_MEMBER} AS member, ${IS_BLOCKED}, (unread_by = $1) IS TRUE AS "isUnread",
    ${latest('text')}, ${latest('sender_id')} AS "lastSenderId", ${latest('sent_at')} AS "lastSentAt"
  FROM conversations
  JOIN members ON members.id = ${OTHER_MEMBER_ID}
  WHERE $1 IN (first_id, second_id)`;

function previewOf(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_CHARACTERS).join('');
  return characters.length > PREVIEW_CHARACTERS ? `${start.trimEnd()}…` : start;
}

const presentConversation = (context, { position, member, isBlocked, text, ...conversation }) => ({
  ...conversation,
  member: { ...presentMember(context, member), isBlocked },
  preview: text && previewOf(text),
});

/** A page of those that have a message, and how many of them all are unread. */
export async function listConversations(context, readerId, cursor) {
  const page = await readPage(context.db, {
    sql: `${HER_CONVERSATIONS} AND message_count > 0`,
    bind: [readerId],
    cursor,
    size: 30,
    present: (row) => presentConversation(context, row),
  });
  const [unread] = await context.db.query(
    'SELECT count(*)::int FROM conversations WHERE $1 IN (first_id, second_id) AND unread_by = $1',
    [readerId],
  );
  return { ...page, unreadCount: unread.count };
}

export async function readConversation(context, readerId, id) {
  const [row] = await context.db.query(`${HER_CONVERSATIONS} AND conversations.id = $2`, [
    readerId,
    id,
  ]);
  if (!row) throw notFound('conversation');
  return presentConversation(context, row);
}

/** Two members have one conversation, whoever starts it and however often. */
export async function startConversation(context, memberId, otherId) {
  await context.entitlements.require(memberId);
  await requireOtherMember(context, memberId, otherId);
  await requireNoBlock(context, memberId, otherId);
  const [{ id }] = await context.db.query(
    `INSERT INTO conversations (id, first_id, second_id) VALUES ($1, $2, $3)
     ON CONFLICT (first_id, second_id) DO UPDATE SET message_count = conversations.message_count
     RETURNING id`,
    [randomUUID(), ...[memberId, otherId].sort()],
  );
  return readConversation(context, memberId, id);
}

/** It stays unread if another message has come since the one that she saw. */
export async function markRead(context, readerId, id, messageId) {
  await context.db.query(
    `UPDATE conversations SET unread_by = NULL FROM messages
     WHERE conversations.id = $2 AND unread_by = $1
       AND messages.id = $3 AND conversation_id = $2 AND messages.position = message_count`,
    [readerId, id, messageId],
  );
  return readConversation(context, readerId, id);
}
