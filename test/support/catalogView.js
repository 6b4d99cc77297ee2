import assert from 'node:assert/strict';
import {
  linkMoves,
  moveIdsOf,
  movesOfClass,
  summarizeDemands,
} from '@fourte/rules/classes/linkedMoves';
import { shorterMinutesOf } from '@fourte/rules/classes/shorterVersion';
import { classSchema, moveSchema } from '@fourte/rules/schemas/catalog';
import { check } from '@fourte/rules/schemas/check';
import { programSchema } from '@fourte/rules/schemas/program';
import { sampleCatalog } from '../../dev/samples/catalog.js';
import { classOf, moveOf } from './content.js';

function cleaned(schema, record) {
  const { value, problems } = check(schema, record);
  assert.equal(problems && `${record.id}: ${JSON.stringify(problems)}`, undefined);
  return value;
}

const linkRecords = (moves) =>
  linkMoves(
    moves.map((move) => cleaned(moveSchema, move)),
    (key) => `/media/${key}`,
  );

function viewOfClass(record, movesById) {
  const lesson = cleaned(classSchema, record);
  const row = { ...lesson, moveIds: moveIdsOf(lesson), shorterMin: shorterMinutesOf(lesson) };
  return { ...row, ...summarizeDemands(row, movesById), ...movesOfClass(row, movesById) };
}

/** `classOf(fields)` as the server would send it, with `moves` as the imported moves. */
export const lessonOf = (fields, moves = [moveOf()]) =>
  viewOfClass(classOf(fields), linkRecords(moves));

/** The sample catalog in the shapes that the rules take, for tests that need no server. */
export function viewOfSamples(now) {
  const samples = sampleCatalog(now);
  const movesById = linkRecords(samples.moves);
  const classes = samples.classes.map((record) => viewOfClass(record, movesById));
  const programs = samples.programs.map((program) => cleaned(programSchema, program));
  return {
    movesById,
    classes,
    classesById: new Map(classes.map((lesson) => [lesson.id, lesson])),
    programs,
    blocks: programs.filter(({ blockNumber }) => blockNumber),
  };
}
