import { Op } from 'sequelize';
import { unlistedUrlOf } from '../photos/photoLinks.js';
import { readProfile } from '../profile/profiles.js';

const ROWS_AT_A_TIME = 200;

/** The rows of a query, a few at a time, so that a long history never sits in memory whole. */
export async function* eachRow(model, { key = 'id', attributes, where, order }) {
  const keys = (await model.findAll({ attributes: [key], where, order, raw: true })).map(
    (row) => row[key],
  );
  for (let start = 0; start < keys.length; start += ROWS_AT_A_TIME) {
    const batch = { ...where, [key]: keys.slice(start, start + ROWS_AT_A_TIME) };
    yield* await model.findAll({ attributes, where: batch, order, raw: true });
  }
}

/** The members of a JSON object, from `{name: {model, show?, ...query}}`, with one row on each line. */
async function* jsonLists(lists) {
  for (const [index, [name, { model, show, ...query }]] of Object.entries(lists).entries()) {
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(name)}: [`;
    let separator = '';
    for await (const row of eachRow(model, query)) {
      yield `${separator}\n  ${JSON.stringify(show ? show(row) : row)}`;
      separator = ',';
    }
    yield '\n]';
  }
}

/** Her synced records, under whichever kinds she has. */
async function recordLists({ db }, memberId) {
  const where = { memberId, deleted: false };
  const kinds = await db.Record.count({ where, group: ['kind'] });
  return Object.fromEntries(
    kinds.map(({ kind }) => [
      kind,
      {
        model: db.Record,
        where: { ...where, kind },
        order: ['updatedAt'],
        show: ({ id, updatedAt, data }) => ({ id, ...data, updatedAt }),
      },
    ]),
  );
}

async function otherLists({ db, mediaLinks }, memberId) {
  const conversations = await db.Conversation.findAll({
    attributes: ['id'],
    where: { [Op.or]: { firstId: memberId, secondId: memberId } },
  });
  const oldestFirst = ['createdAt'];
  return {
    purchases: {
      model: db.Purchase,
      attributes: ['productId', 'source', 'expiresAt', 'trialEndsAt', 'willRenew', 'revoked'],
      where: { memberId },
    },
    photos: {
      model: db.Photo,
      key: 'key',
      where: { memberId },
      order: oldestFirst,
      show: ({ key, createdAt }) => ({ key, url: unlistedUrlOf(mediaLinks, key), createdAt }),
    },
    posts: {
      model: db.Post,
      attributes: ['id', 'text', 'photo', 'hidden', 'createdAt'],
      where: { authorId: memberId },
      order: oldestFirst,
    },
    comments: {
      model: db.Comment,
      attributes: ['postId', 'text', 'createdAt'],
      where: { authorId: memberId },
      order: oldestFirst,
    },
    likes: { model: db.Like, key: 'postId', attributes: ['postId'], where: { memberId } },
    messages: {
      model: db.Message,
      attributes: ['conversationId', 'senderId', 'text', 'sentAt'],
      where: { conversationId: conversations.map(({ id }) => id) },
      order: ['conversationId', 'position'],
    },
    liveReminders: {
      model: db.LiveReminder,
      key: 'liveSessionId',
      attributes: ['liveSessionId', 'timeZone'],
      where: { memberId },
    },
    blocks: {
      model: db.Block,
      key: 'blockedId',
      attributes: ['blockedId'],
      where: { blockerId: memberId },
    },
    reports: {
      model: db.Report,
      attributes: ['memberId', 'postId', 'commentId', 'reason', 'createdAt'],
      where: { reporterId: memberId },
      order: oldestFirst,
    },
  };
}

/** Everything that Fourte holds of hers, as pieces of one JSON text. `pipeline` and `writeFile` take them. */
export async function* exportAccount(context, memberId) {
  const [profile, records, others] = await Promise.all([
    readProfile(context, memberId),
    recordLists(context, memberId),
    otherLists(context, memberId),
  ]);
  yield `{\n"exportedAt": ${JSON.stringify(new Date(context.now()))},`;
  yield `\n"profile": ${JSON.stringify(profile, null, 2)},\n"records": {`;
  yield* jsonLists(records);
  yield '\n},';
  yield* jsonLists(others);
  yield '\n}\n';
}
