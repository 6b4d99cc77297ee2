import { DAY_MS, localDay } from '@fourte/rules/basics/days';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { createMember } from '@fourte/server/features/auth/credentials';
import { pushChanges } from '@fourte/server/features/sync/records';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { sampleHistory } from './history.js';

const STORIES = {
  subscriber: {
    profile: {
      goal: 'strength',
      level: 'intermediate',
      equipment: ['bands', 'dumbbells'],
      dumbbellsKg: [3, 4, 6, 8, 10, 12],
      daysPerWeek: 4,
      weekdays: [1, 2, 4, 6],
      goEasyOn: [],
    },
    joinedDaysAgo: 70,
    planDaysLeft: 365,
  },
  lapsed: {
    profile: {
      goal: 'tone',
      level: 'beginner',
      equipment: ['dumbbells'],
      dumbbellsKg: [5, 8, 10].map(WEIGHT_UNITS.imperial.store),
      units: 'imperial',
      daysPerWeek: 3,
      weekdays: [1, 3, 5],
      goEasyOn: ['no_jumping'],
    },
    joinedDaysAgo: 62,
    planDaysLeft: -18,
  },
};

async function liveStory(context, memberId, { profile, joinedDaysAgo, planDaysLeft }, catalog) {
  const inDays = (count) => context.now() + count * DAY_MS;
  await context.entitlements.record(memberId, {
    id: `sample-${memberId}`,
    productId: 'monthly',
    source: 'subscription',
    expiresAt: new Date(inDays(planDaysLeft)),
  });
  const history = sampleHistory({
    catalog,
    profile,
    from: localDay(inDays(-joinedDaysAgo)),
    until: localDay(inDays(Math.min(0, planDaysLeft))),
  });
  const [rejection] = await pushChanges(context, memberId, history);
  if (rejection) throw new Error(`The sample history has a bad record: ${rejection.message}`);
}

/** Returns their ids, under the keys of TEST_LOGINS. */
export async function seedTestLogins(context, catalog) {
  const ids = {};
  for (const [role, { email, displayName }] of Object.entries(TEST_LOGINS)) {
    const story = STORIES[role];
    ids[role] = (
      await createMember(context, {
        email,
        displayName,
        password: TEST_PASSWORD,
        emailConfirmed: true,
        ...story?.profile,
      })
    ).id;
    if (story) await liveStory(context, ids[role], story, catalog);
  }
  return ids;
}
