// A shorter version plays some parts of a class's video, each `{startSec, endSec}`, and skips the rest.

import { sumOf } from '../basics/numbers.js';
import { SHORTER_LENGTHS } from '../profile/answers.js';
import { secondsOf, VERSION_LENGTHS } from './classLength.js';
import { endOf, lengthSecOf, sectionsOf } from './timeline.js';

const MIN_WARM_UP_SEC = 120;
const MIN_COOL_DOWN_SEC = 60;
const MAX_UNDER_LIMIT_SEC = 180;

const movingSecOf = (pieces) =>
  sumOf(pieces, ({ steps }) => sumOf(steps, ({ lengthSec }) => lengthSec));
const isSameRound = (a, b) => a.section === b.section && a.round === b.round;

/** For each step, the index of the later one that works its other side, or else its own. */
function otherSidesOf(steps) {
  const otherSides = steps.map((_, index) => index);
  const waitingByMove = new Map();
  for (const [index, { side, move }] of steps.entries()) {
    if (!side) continue;
    const waiting = waitingByMove.get(move.id) ?? [];
    if (waiting.length > 0 && steps[waiting[0]].side !== side) otherSides[waiting.shift()] = index;
    else waitingByMove.set(move.id, [...waiting, index]);
  }
  return otherSides;
}

/**
 * The video in pieces that are kept or skipped whole. A piece holds both sides of its moves, and
 * starts with the rest before them, in which the instructor sets them up.
 */
function piecesOf(lesson) {
  const otherSides = otherSidesOf(lesson.moves);
  const pieces = [];
  let lastIndex = -1;
  for (const [index, step] of lesson.moves.entries()) {
    if (index > lastIndex) pieces.push({ steps: [], startSec: pieces.at(-1)?.endSec ?? 0 });
    pieces.at(-1).steps.push(step);
    pieces.at(-1).endSec = endOf(step);
    lastIndex = Math.max(lastIndex, otherSides[index]);
  }
  pieces.at(-1).endSec = lengthSecOf(lesson);
  return pieces;
}

/** The warm-up and cool-down go by their names, or else are the first and last sections, if done once through. */
function splitClass(lesson) {
  const sections = sectionsOf(lesson);
  const isWarmUp = (section) => section && /\bwarm/i.test(section.name);
  const isCoolDown = ({ name }) => /\bcool/i.test(name);
  const ifOnceThrough = (section) =>
    sections.length > 2 && section.steps.every(({ round }) => !round) ? section : undefined;
  const warmUp =
    sections.find((section, index) => isWarmUp(section) && !isWarmUp(sections[index + 1])) ??
    ifOnceThrough(sections[0]);
  const coolDown = sections.filter(isCoolDown).at(-1) ?? ifOnceThrough(sections.at(-1));
  const workStartSec = warmUp ? endOf(warmUp.steps.at(-1)) : 0;
  const workEndSec = coolDown?.startSec ?? Infinity;

  const pieces = piecesOf(lesson);
  const between = (startSec, endSec) =>
    pieces.filter(({ steps }) => steps[0].startSec >= startSec && steps[0].startSec < endSec);
  return {
    warmUp: between(0, workStartSec),
    work: between(workStartSec, workEndSec),
    coolDown: between(workEndSec, Infinity),
  };
}

/** All of `pieces`, then all but the last, and so on down to the first alone. */
const openingsOf = (pieces) => pieces.map((_, index) => pieces.slice(0, pieces.length - index));

/** Every pair of a warm-up and a cool-down that is long enough, the fullest first. */
function framesOf({ warmUp, coolDown }) {
  const lasting = (seconds, choices) => choices.filter((pieces) => movingSecOf(pieces) >= seconds);
  const warmUps = [warmUp, ...lasting(MIN_WARM_UP_SEC, openingsOf(warmUp.slice(0, -1)))];
  const framesWith = (coolDowns) =>
    warmUps
      .flatMap((before) =>
        coolDowns.map((after) => ({ before, after, seconds: secondsOf([...before, ...after]) })),
      )
      .sort((a, b) => b.seconds - a.seconds);

  // The last piece has the instructor's goodbye, so it goes only if there is no other way.
  const stretches = openingsOf(coolDown.slice(0, -1));
  const withGoodbye = stretches.slice(1).map((pieces) => [...pieces, coolDown.at(-1)]);
  return [
    ...framesWith([coolDown, ...lasting(MIN_COOL_DOWN_SEC, withGoodbye)]),
    ...framesWith(lasting(MIN_COOL_DOWN_SEC, stretches)),
  ];
}

/** Where the work can stop, after its first round: the ends of rounds before other places, and later before earlier. */
function workChoicesOf(work) {
  const endsRound = ({ length }) =>
    length === work.length || !isSameRound(work[length - 1].steps.at(-1), work[length].steps[0]);
  const openings = openingsOf(work);
  const wholeRounds = openings.filter(endsRound);
  const isPastFirstRound = (pieces) => pieces.length > wholeRounds.at(-1).length;
  return [
    ...wholeRounds,
    ...openings.filter((pieces) => !endsRound(pieces) && isPastFirstRound(pieces)),
  ];
}

function joinPieces(pieces) {
  const parts = [];
  for (const { startSec, endSec } of pieces) {
    if (parts.at(-1)?.endSec === startSec) parts.at(-1).endSec = endSec;
    else parts.push({ startSec, endSec });
  }
  return parts;
}

/** Returns `cutTo(minutes)`, so that a class is taken apart once for all its lengths. */
function cutterOf(lesson) {
  const moves = lesson.moves.filter(({ startSec }) => startSec < lengthSecOf(lesson));
  if (moves.length === 0) return () => null;
  const split = splitClass({ ...lesson, moves });
  const frames = framesOf(split);
  const workChoices = workChoicesOf(split.work).map((work) => ({ work, workSec: secondsOf(work) }));
  return (minutes) => {
    const limitSec = minutes * 60;
    if (lengthSecOf(lesson) <= limitSec) return null;
    for (const { work, workSec } of workChoices) {
      const freeSec = limitSec - workSec;
      const frame = frames.find(
        ({ seconds }) => seconds <= freeSec && seconds >= freeSec - MAX_UNDER_LIMIT_SEC,
      );
      if (frame) return joinPieces([...frame.before, ...work, ...frame.after]);
    }
    return null;
  };
}

/** The parts that make a class last `minutes`. Null if it is that short already, or can't be cut by the rules. */
export const shorterVersion = (lesson, minutes) => cutterOf(lesson)(minutes);

/** The limits for which a class has a shorter version. */
export const shorterLengthsOf = (lesson) => SHORTER_LENGTHS.filter(cutterOf(lesson));

/** How many minutes each shorter version of a stored class lasts, such as `{15: 14, 20: 19}`. */
export function shorterMinutesOf(row) {
  const cutTo = cutterOf({
    ...row,
    moves: row.moves.map((step) => ({ ...step, move: { id: step.moveId } })),
  });
  return Object.fromEntries(
    VERSION_LENGTHS.flatMap((limit) => {
      const parts = cutTo(limit);
      return parts ? [[limit, Math.round(secondsOf(parts) / 60)]] : [];
    }),
  );
}
