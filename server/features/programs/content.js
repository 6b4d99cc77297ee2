import { programSchema } from '@fourte/rules/schemas/program';

export const programContent = {
  programs: {
    model: 'Program',
    schema: programSchema,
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
