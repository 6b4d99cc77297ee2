import * as v from 'valibot';
import { oneOf, optional, text, uuid } from './fields.js';

export const REPORT_REASONS = {
  unkind: 'Bullying or body shaming',
  unsafe: 'Unsafe health advice',
  spam: 'Spam or selling',
  other: 'Something else',
};

const photoUrl = text(1000, 'Choose a photo.');

// An `id` from the device makes it safe to send the same thing again.
export const postSchema = v.object({
  id: optional(uuid),
  text: text(2000, 'Write something to post.'),
  photoUrl: optional(photoUrl),
});

export const commentSchema = v.object({
  id: optional(uuid),
  text: text(500, 'Write a comment.'),
});

export const messageSchema = v.object({
  id: optional(uuid),
  conversationId: uuid,
  text: text(2000, 'Write a message.'),
});

export const reportSchema = v.object({ reason: optional(oneOf(REPORT_REASONS), 'other') });

export const avatarSchema = v.object({ photoUrl });

export const otherMemberSchema = v.object({ memberId: uuid });

export const readMarkSchema = v.object({ messageId: uuid });
