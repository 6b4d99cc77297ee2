import { classSchema, moveSchema } from '@fourte/rules/schemas/catalog';

export const classContent = {
  moves: { model: 'Move', schema: moveSchema },
  classes: {
    model: 'Class',
    schema: classSchema,
    mediaFields: { video: 'videos', thumbnail: 'thumbnails' },
    references: ({ moves }) =>
      moves.map(({ moveId }, index) => ({
        field: `moves.${index}.moveId`,
        kind: 'moves',
        id: moveId,
      })),
    toRow: (record) => ({
      ...record,
      moveIds: [...new Set(record.moves.map((step) => step.moveId))],
    }),
  },
};
