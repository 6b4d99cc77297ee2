// Stored moves and classes name moves by id. These functions give the shapes that the app reads.

import { ALL_DEMANDS, NEWER_DEMANDS, withImpliedDemands } from './demands.js';

// Enough to climb from a wall push-up to a full one.
const MAX_RUNGS = 3;
const MAX_ID_LENGTH = 100;

const isNewer = (demand) => NEWER_DEMANDS.includes(demand);
const except = (demands, known) => demands.filter((demand) => !known.includes(demand));
const union = (lists) => [...new Set(lists.flat())];

/**
 * A `{name, cue}` option as a move of its own. An easier one is free of the first release's six
 * demands. A harder one makes all of its move's, and may make any other.
 */
function fromShortOption(move, kind, { name, cue }) {
  const suffix = `--${kind}`;
  const demands = kind === 'easier' ? move.demands.filter(isNewer) : move.demands;
  return {
    id: move.id.slice(0, MAX_ID_LENGTH - suffix.length) + suffix,
    name,
    cue,
    bodyParts: move.bodyParts,
    equipment: move.equipment,
    demands: withImpliedDemands(demands),
    unknownDemands: except(kind === 'easier' ? NEWER_DEMANDS : ALL_DEMANDS, demands),
    howTo: [],
    clipUrl: null,
  };
}

function fromRow(row, urlOf) {
  const { id, name, cue, bodyParts, equipment, howTo, clip } = row;
  const demands = withImpliedDemands(row.demands);
  const isChecked = !row.fromFirstRelease || row.demandsChecked || row.demands.some(isNewer);
  const unknownDemands = isChecked ? [] : except(NEWER_DEMANDS, demands);
  const clipUrl = clip && urlOf(clip);
  return { id, name, cue, bodyParts, equipment, demands, unknownDemands, howTo, clipUrl };
}

/**
 * Stored moves by id, each holding its options as whole moves. An easier option holds the next
 * easier one in turn, and a harder one the next harder.
 */
export function linkMoves(rows, urlOf) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const plain = new Map(rows.map((row) => [row.id, fromRow(row, urlOf)]));

  function nextRung(row, kind, climbed) {
    const option = row[kind];
    if (!option || climbed.length > MAX_RUNGS || climbed.includes(option)) return null;
    if (typeof option !== 'string') return fromShortOption(row, kind, option);
    const next = nextRung(rowsById.get(option), kind, [...climbed, option]);
    return { ...plain.get(option), [kind]: next };
  }

  const link = (row) => ({
    ...plain.get(row.id),
    easier: nextRung(row, 'easier', [row.id]),
    harder: nextRung(row, 'harder', [row.id]),
    swaps: row.swaps.map((id) => plain.get(id)),
  });
  return new Map(rows.map((row) => [row.id, link(row)]));
}

/** A class that was downloaded with the first release holds its moves as they were stored then. */
export function asLinkedMove(move) {
  if (move.unknownDemands) return move;
  const row = { swaps: [], howTo: [], clip: null, ...move, fromFirstRelease: true };
  return linkMoves([row]).get(move.id);
}

/** A move's ever easier, or ever harder, options. */
export const rungsFrom = (move, kind) =>
  move[kind] ? [move[kind], ...rungsFrom(move[kind], kind)] : [];

/** What an easier or harder option needs that its move doesn't. */
export const extraEquipment = (option, move) => except(option.equipment, move.equipment);

/** Every move that she can log, so the `{name, cue}` options too, by name. */
export function listMoves(movesById) {
  const moves = [...movesById.values()];
  const shortOptions = moves
    .flatMap(({ easier, harder }) => [easier, harder])
    .filter((option) => option && !movesById.has(option.id));
  return [...moves, ...shortOptions].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export const moveIdsOf = ({ moves, exercises }) =>
  union([moves.map(({ moveId }) => moveId), exercises]);

export const movesOfClass = ({ moves, exercises }, movesById) => ({
  moves: moves.map(({ moveId, ...step }) => ({ ...step, move: movesById.get(moveId) })),
  exercises: exercises.map((id) => movesById.get(id)),
});

/** What each replacement for a move asks of her, in order. Thousands are sent, so what is empty is left out. */
function summarizeSwaps(move) {
  const easier = rungsFrom(move, 'easier').map((option) => ({
    ...option,
    equipment: extraEquipment(option, move),
  }));
  const swaps = [...move.swaps, ...easier].map(({ demands, equipment, unknownDemands }) => ({
    ...(demands.length > 0 && { demands }),
    ...(equipment.length > 0 && { equipment }),
    ...(unknownDemands.length > 0 && { isUnchecked: true }),
  }));
  const suitsAll = swaps.findIndex(({ demands, equipment }) => !demands && !equipment);
  return suitsAll === -1 ? swaps : swaps.slice(0, suitsAll + 1);
}

/** Enough about a class to judge its fit without its moves. */
export function summarizeDemands({ moveIds, exercises, demands: given }, movesById) {
  const moves = moveIds.map((id) => movesById.get(id));
  const isTimed = moveIds.length > exercises.length;
  const demands = union([withImpliedDemands(given ?? []), ...moves.map((move) => move.demands)]);
  const unknown = isTimed ? union(moves.map((move) => move.unknownDemands)) : ALL_DEMANDS;
  const demanding = isTimed ? moves.filter((move) => move.demands.length > 0) : [];
  return {
    isTimed,
    demands,
    unknownDemands: given ? [] : unknown,
    moveDemands: demanding.map((move) => move.demands),
    moveSwaps: demanding.map(summarizeSwaps),
  };
}
