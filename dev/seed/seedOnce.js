import { importContent } from '@fourte/server/features/content/importContent';
import { sampleCatalog } from '../samples/catalog.js';
import { chaptersOf } from '../samples/classes/untimed.js';
import { SAMPLE_INSTRUCTOR } from '../samples/instructor.js';
import { sampleNutrition } from '../samples/nutrition.js';
import { TEST_LOGINS } from '../testLogins.js';
import { seedCommunity } from './community.js';
import { seedTestLogins } from './logins.js';

/** Publishes `{kind: records}` through the same import as `npm run admin`. */
export function publish(context, content) {
  const entries = Object.entries(content).flatMap(([kind, records]) =>
    records.map((record) => ({ kind, source: `${kind}/${record.id}`, record })),
  );
  return importContent(context, entries);
}

export async function seedOnce(context) {
  if (
    await context.db.Member.count({
      where: { email: Object.values(TEST_LOGINS).map(({ email }) => email) },
    })
  ) {
    return;
  }
  const catalog = sampleCatalog(context.now());
  await publish(context, {
    ...catalog,
    ...sampleNutrition(context.now()),
    instructor: [SAMPLE_INSTRUCTOR],
  });
  // A sample's video is made only when it is played, so it can't be measured ahead.
  await context.db.Video.bulkCreate(
    catalog.classes.map((lesson) => ({
      key: lesson.video,
      lengthSec: lesson.durationMin * 60,
      hasSound: false,
      chapters: chaptersOf(lesson),
    })),
    { ignoreDuplicates: true },
  );
  const memberIds = await seedTestLogins(context, catalog);
  await seedCommunity(context, memberIds);
}
