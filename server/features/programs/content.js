import { identifyDays } from '@fourte/rules/programs/dayIds';
import { programSchema } from '@fourte/rules/schemas/program';

async function keepDayIds(programs, { db, now }, transaction) {
  const stored = await db.Program.findAll({
    where: { id: programs.map(({ id }) => id) },
    raw: true,
    paranoid: false,
    lock: true,
    transaction,
  });
  const storedById = new Map(stored.map((program) => [program.id, program]));
  return programs.map((program) => ({
    ...program,
    ...identifyDays(program.days, storedById.get(program.id), now()),
  }));
}

export const programContent = {
  programs: {
    model: 'Program',
    schema: programSchema,
    mergeWithStored: keepDayIds,
    fromRow: (row) => ({ ...row, days: row.days.map(({ id, addedAt, ...day }) => day) }),
    references: ({ days }) =>
      days.flatMap((day, index) =>
        ['classIds', 'versions'].flatMap((list) =>
          Object.entries(day[list] ?? {}).map(([key, id]) => ({
            field: `days.${index}.${list}.${key}`,
            kind: 'classes',
            id,
          })),
        ),
      ),
  },
};
