import { moveIdsOf } from '@fourte/rules/classes/linkedMoves';
import { shorterMinutesOf } from '@fourte/rules/classes/shorterVersion';
import { classSchema, moveSchema } from '@fourte/rules/schemas/catalog';

const moveAt = (field, id) => ({ field, kind: 'moves', id });

export const classContent = {
  moves: {
    model: 'Move',
    schema: moveSchema,
    mediaFields: { clip: 'clips' },
    references: ({ easier, harder, swaps }) => [
      moveAt('easier', easier),
      moveAt('harder', harder),
      ...swaps.map((id, index) => moveAt(`swaps.${index}`, id)),
    ],
  },
  classes: {
    model: 'Class',
    schema: classSchema,
    mediaFields: { video: 'videos', thumbnail: 'thumbnails', captions: 'captions' },
    references: ({ moves, exercises }) => [
      ...moves.map(({ moveId }, index) => moveAt(`moves.${index}.moveId`, moveId)),
      ...exercises.map((id, index) => moveAt(`exercises.${index}`, id)),
    ],
    toRow: (record, lengthSec) => ({
      ...record,
      moveIds: moveIdsOf(record),
      shorterMin: shorterMinutesOf({ ...record, lengthSec }),
    }),
  },
};
