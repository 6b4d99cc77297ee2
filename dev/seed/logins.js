import { createMember } from '@fourte/server/features/auth/credentials';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';

/** Returns their ids, under the keys of TEST_LOGINS. */
export async function seedTestLogins(context) {
  const ids = {};
  const answers = {
    goal: 'strength',
    level: 'intermediate',
    daysPerWeek: 4,
    weekdays: [1, 2, 4, 6],
  };
  for (const [role, { email, displayName }] of Object.entries(TEST_LOGINS)) {
    const details = {
      email,
      displayName,
      password: TEST_PASSWORD,
      ...(role !== 'newcomer' && answers),
    };
    ids[role] = (await createMember(context, details)).id;
  }
  await context.entitlements.record(ids.subscriber, {
    id: 'sample',
    productId: 'lifetime',
    source: 'one_time',
  });
  return ids;
}
