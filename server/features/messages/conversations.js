import { Op } from 'sequelize';
import { readPage } from '../../services/paging.js';
import { notFound } from '../../services/refusal.js';
import {
  blocksOf,
  presentMemberTo,
  publicMember,
  requireOtherMember,
  requireUnsuspended,
} from '../community/members.js';
import { requireNoBlock } from './blocks.js';

const PREVIEW_CHARACTERS = 44;

const withMember = (memberId) => ({ [Op.or]: { firstId: memberId, secondId: memberId } });

function previewOf(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_CHARACTERS).join('');
  return characters.length > PREVIEW_CHARACTERS ? `${start.trimEnd()}…` : start;
}

/** A page of the reader's conversations. `member` is the other one in each. */
async function readConversations(context, readerId, { where, cursor, size }) {
  const [{ rows, nextCursor }, blocks] = await Promise.all([
    readPage(context.db.Conversation, {
      where: { ...withMember(readerId), ...where },
      include: [publicMember('first'), publicMember('second'), 'lastMessage'],
      cursor,
      size,
    }),
    blocksOf(context, readerId),
  ]);
  const items = rows.map(({ id, first, second, unreadBy, lastMessage }) => {
    const other = first.id === readerId ? second : first;
    return {
      id,
      memberIds: [first.id, second.id],
      member: presentMemberTo(context, { readerId, blocks }, other),
      isUnread: unreadBy === readerId,
      preview: lastMessage.text && previewOf(lastMessage.text),
      lastSenderId: lastMessage.senderId,
      lastSentAt: lastMessage.sentAt,
    };
  });
  return { items, nextCursor };
}

/** A page of those that have a message, and how many of them all are unread. */
export async function listConversations(context, readerId, cursor) {
  const [page, unreadCount] = await Promise.all([
    readConversations(context, readerId, {
      where: { messageCount: { [Op.gt]: 0 } },
      cursor,
      size: 30,
    }),
    context.db.Conversation.count({ where: { ...withMember(readerId), unreadBy: readerId } }),
  ]);
  return { ...page, unreadCount };
}

export async function readConversation(context, readerId, id) {
  const { items } = await readConversations(context, readerId, { where: { id }, size: 1 });
  if (items.length === 0) throw notFound('conversation');
  return items[0];
}

/** The id of the other member in a conversation of hers. Anyone else's is not found. */
export async function partnerIn({ db }, memberId, id) {
  const found = await db.Conversation.findOne({
    where: { ...withMember(memberId), id },
    raw: true,
  });
  if (!found) throw notFound('conversation');
  return found.firstId === memberId ? found.secondId : found.firstId;
}

/** Two members have one conversation, whoever starts it and however often. */
export async function startConversation(context, memberId, otherId) {
  await context.entitlements.require(memberId);
  await requireUnsuspended(context, memberId);
  await requireOtherMember(context, memberId, otherId);
  await requireNoBlock(context, memberId, otherId);
  const [firstId, secondId] = [memberId, otherId].sort();
  const [{ id }] = await context.db.Conversation.findCreateFind({ where: { firstId, secondId } });
  return readConversation(context, memberId, id);
}

/** It stays unread if another message has come since the one that she saw. */
export async function markRead(context, readerId, id, messageId) {
  const { Conversation, Message } = context.db;
  const seen = await Message.findOne({ where: { id: messageId, conversationId: id }, raw: true });
  if (seen) {
    await Conversation.update(
      { unreadBy: null },
      { where: { id, unreadBy: readerId, messageCount: seen.position } },
    );
  }
  return readConversation(context, readerId, id);
}

// A signal holds 8,000 bytes.
const IDS_PER_SIGNAL = 100;

/** Everyone with whom a member has a conversation. */
export async function partnersOf({ db }, memberId) {
  const conversations = await db.Conversation.findAll({ where: withMember(memberId), raw: true });
  return conversations.map(({ firstId, secondId }) => (firstId === memberId ? secondId : firstId));
}

/** Tells each member's open apps that one of her conversations has gone. */
export async function announceGone({ signals }, ids) {
  for (let start = 0; start < ids.length; start += IDS_PER_SIGNAL) {
    await signals.send('conversationGone', { memberIds: ids.slice(start, start + IDS_PER_SIGNAL) });
  }
}
