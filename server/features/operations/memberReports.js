import { DAY_MS } from '@fourte/rules/basics/days';
import { entitlementOf } from '@fourte/rules/plans/standing';
import { cast, col, fn, json, Op } from 'sequelize';

// These read only the columns that they show, so no health answer can reach the instructor's files.

export const STANDINGS = {
  active: 'Active',
  trial: 'In trial',
  lapsed: 'Lapsed',
  none: 'No plan yet',
};

function standingOf({ active, inTrial, productId }) {
  if (active) return inTrial ? 'trial' : 'active';
  return productId ? 'lapsed' : 'none';
}

/** Every member, the earliest first, as `{email, displayName, createdAt, standing, productId, expiresAt}`. */
export async function listMembers({ db, now }, where) {
  const members = await db.Member.findAll({
    attributes: ['id', 'email', 'displayName', 'createdAt'],
    include: {
      association: 'purchases',
      attributes: ['productId', 'source', 'expiresAt', 'trialEndsAt', 'willRenew'],
    },
    where,
    order: ['createdAt', 'email'],
  });
  return members.map(({ email, displayName, createdAt, purchases }) => {
    const entitlement = entitlementOf(purchases, now());
    const { productId, expiresAt } = entitlement;
    return {
      email,
      displayName,
      createdAt,
      standing: standingOf(entitlement),
      productId,
      expiresAt,
    };
  });
}

/** How many `members` logged a workout in the last `days`, and the `classes` that they did, the most logged first. */
export async function countWorkouts({ db, now }, days) {
  const since = new Date(now() - days * DAY_MS).toISOString();
  const where = { kind: 'workoutLog', deleted: false, data: { startedAt: { [Op.gte]: since } } };
  const counts = await db.Record.findAll({
    attributes: [
      [json('data.classId'), 'classId'],
      [cast(fn('count', col('id')), 'integer'), 'finished'],
      [cast(fn('count', fn('DISTINCT', col('member_id'))), 'integer'), 'members'],
      [fn('avg', cast(json('data.minutes'), 'float')), 'minutes'],
    ],
    where,
    group: ['classId'],
    raw: true,
  });
  const countsById = new Map(counts.map(({ classId, ...figures }) => [classId, figures]));
  const classes = await db.Class.findAll({
    attributes: ['id', 'title', 'durationMin'],
    where: { id: [...countsById.keys()] },
    order: ['title'],
    paranoid: false,
    raw: true,
  });
  return {
    members: await db.Record.count({ where, distinct: true, col: 'memberId' }),
    classes: classes
      .map((lesson) => ({ ...lesson, ...countsById.get(lesson.id) }))
      .sort((a, b) => b.finished - a.finished),
  };
}
