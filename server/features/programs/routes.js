import { packedRoute } from '../../http/packedJson.js';

const withoutClasses = (day) => ({ ...day, classIds: [], versions: null });

// A day with versions lists the one that anyone can do, so `classIds` alone always describes a whole day.
const withClasses = (day) => (day.versions ? { ...day, classIds: [day.versions.none] } : day);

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
  const programs = rows
    .filter((row) => row.publishedAt <= time || row === nextBlock)
    .map((row) => ({
      ...row,
      released: row !== nextBlock,
      lengthDays: row.days.length,
      days: row.days.map(row === nextBlock ? withoutClasses : withClasses),
    }));
  return { value: programs, staleAt: coming[0]?.publishedAt };
}

export const programRoutes = (context) => ({
  'GET /programs': packedRoute(context, () => listPrograms(context)),
});
