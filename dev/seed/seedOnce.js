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

async function publishSamples(context, catalog) {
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
    { updateOnDuplicate: ['lengthSec', 'chapters'] },
  );
}

/** Publishes the samples if the database lacks any of their moves or classes, and adds the test logins if it has none. */
export async function seedOnce(context) {
  const { Class, Member, Move } = context.db;
  const catalog = sampleCatalog(context.now());
  const holdsAll = async (model, records) =>
    (await model.count({ where: { id: records.map(({ id }) => id) }, paranoid: false })) ===
    records.length;
  const isCurrent =
    (await holdsAll(Move, catalog.moves)) && (await holdsAll(Class, catalog.classes));
  if (!isCurrent) await publishSamples(context, catalog);

  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  // Those in a database from release 1 would be asked for a code.
  const [found] = await Member.update({ emailConfirmed: true }, { where: { email: emails } });
  if (found > 0) return;
  await seedCommunity(context, await seedTestLogins(context, catalog));
}
