import { DAY_MS } from '@fourte/rules/basics/days';
import { slotsOf } from '@fourte/rules/programs/progress';
import { packedRoute } from '../../http/packedJson.js';
import { listWithdrawnClasses } from '../classes/withdrawnClasses.js';

// A block that is further off than this has been put aside, not scheduled.
const ANNOUNCED_MS = 8 * 7 * DAY_MS;

const withoutClasses = (day) => ({ ...day, classIds: [], versions: null });

// A day with versions lists the one that anyone can do, so `classIds` alone always describes a whole day.
const withClasses = (day) => (day.versions ? { ...day, classIds: [day.versions.none] } : day);

/** A day with replacements for its withdrawn classes. `replaced` maps each old id to its new one. */
function withReplacements(day, replacements) {
  const pairs = slotsOf(day)
    .flat()
    .map((id) => [id, replacements.get(id)])
    .filter(([, newId]) => newId);
  if (pairs.length === 0) return day;
  const current = (id) => replacements.get(id) ?? id;
  const versions =
    day.versions && Object.entries(day.versions).map(([key, id]) => [key, current(id)]);
  return {
    ...day,
    classIds: day.classIds.map(current),
    versions: versions && Object.fromEntries(versions),
    replaced: Object.fromEntries(pairs),
  };
}

/** Every released program, and the next method block as an announcement without its classes. */
async function listPrograms({ db, now }) {
  const rows = await db.Program.findAll({
    attributes: { exclude: ['lastDayId'] },
    order: ['publishedAt', 'id'],
    raw: true,
  });
  const time = now();
  const coming = rows.filter(({ publishedAt }) => publishedAt > time);
  const nextBlock = coming.find(({ blockNumber }) => blockNumber);
  const announcedAt = nextBlock ? nextBlock.publishedAt - ANNOUNCED_MS : Infinity;
  const withdrawn = await listWithdrawnClasses({ db });
  const replacements = new Map(withdrawn.map(({ id, replacementId }) => [id, replacementId]));
  const programs = rows
    .filter((row) => row.publishedAt <= time || (row === nextBlock && announcedAt <= time))
    .map((row) => ({
      ...row,
      released: row !== nextBlock,
      lengthDays: row.days.length,
      days: row.days
        .map((day) => withReplacements(day, replacements))
        .map(row === nextBlock ? withoutClasses : withClasses),
    }));
  const changes = [coming[0]?.publishedAt, announcedAt].filter((change) => change > time);
  return { value: programs, staleAt: Math.min(...changes) };
}

export const programRoutes = (context) => ({
  'GET /programs': packedRoute(context, () => listPrograms(context)),
});
