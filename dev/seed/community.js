import { HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { addComment } from '@fourte/server/features/community/comments';
import { createPost } from '@fourte/server/features/community/posts';
import { startConversation } from '@fourte/server/features/messages/conversations';
import { storeMessage } from '@fourte/server/features/messages/messages';
import { encodePhoto } from '@fourte/server/features/photos/encodePhoto';
import { storePhoto } from '@fourte/server/features/photos/photos';
import sharp from 'sharp';
import { SAMPLE_CONVERSATIONS, SAMPLE_MEMBERS, SAMPLE_POSTS } from '../samples/community.js';

// They share the test logins' password, so that a second window can answer a message.
async function addMembers({ db, now }, loginIds) {
  const { passwordHash } = await db.Member.findByPk(loginIds.subscriber);
  const ids = { ...loginIds };
  for (const [key, displayName] of Object.entries(SAMPLE_MEMBERS)) {
    const member = { email: `${key}@fourte.test`, displayName, passwordHash, createdAt: now() };
    ids[key] = (await db.Member.create({ ...member, emailConfirmed: true })).id;
  }
  await db.Purchase.bulkCreate(
    Object.keys(SAMPLE_MEMBERS).map((key) => ({
      id: `sample-${key}`,
      memberId: ids[key],
      productId: 'lifetime',
      source: 'one_time',
    })),
  );
  return ids;
}

async function uploadDrawing(context, memberId, svg) {
  const picture = await sharp(Buffer.from(svg)).png().toBuffer();
  return storePhoto(context, memberId, await encodePhoto(picture));
}

export async function seedCommunity(context, loginIds) {
  const ids = await addMembers(context, loginIds);
  const earlier = (hoursAgo, turn = 0) => ({
    ...context,
    now: () => context.now() - hoursAgo * HOUR_MS + turn * 7 * MINUTE_MS,
  });

  for (const { author, hoursAgo, text, drawing, likedBy, comments } of SAMPLE_POSTS) {
    const photoUrl = drawing && (await uploadDrawing(context, ids[author], drawing));
    const post = await createPost(earlier(hoursAgo), ids[author], { text, photoUrl });
    await context.db.Like.bulkCreate(
      likedBy.map((key) => ({ postId: post.id, memberId: ids[key] })),
    );
    for (const [turn, [key, words]] of comments.entries()) {
      await addComment(earlier(hoursAgo, turn + 1), ids[key], post.id, { text: words });
    }
  }

  for (const { other, hoursAgo, lines } of SAMPLE_CONVERSATIONS) {
    const { id: conversationId } = await startConversation(context, ids.subscriber, ids[other]);
    for (const [turn, [key, text]] of lines.entries()) {
      await storeMessage(earlier(hoursAgo, turn), ids[key], { conversationId, text });
    }
  }
}
