import { check } from '@fourte/rules/schemas/check';
import { programSchema } from '@fourte/rules/schemas/program';
import { sampleCatalog } from '../../dev/samples/catalog.js';

/** The sample catalog in the shapes that the rules take, for tests that need no server. */
export function viewOfSamples(now) {
  const samples = sampleCatalog(now);
  const movesById = new Map(
    samples.moves.map((move) => [move.id, { equipment: [], demands: [], ...move }]),
  );
  const classes = samples.classes.map((lesson) => {
    const moves = lesson.moves.map((step) => ({ ...step, move: movesById.get(step.moveId) }));
    return {
      ...lesson,
      moves,
      moveDemands: [...new Set(moves.map(({ move }) => move))].map(({ demands }) => demands),
    };
  });
  const programs = samples.programs.map((program) => check(programSchema, program).value);
  return {
    classes,
    classesById: new Map(classes.map((lesson) => [lesson.id, lesson])),
    programs,
    blocks: programs.filter(({ blockNumber }) => blockNumber),
  };
}
