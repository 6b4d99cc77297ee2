import { SIDES } from '@fourte/rules/vocabulary';
import { MOVES } from '../moves/index.js';
import { LOOP_SEC, setOf } from './paces.js';
import { coolDownFor, warmUpFor } from './warmUpAndCoolDown.js';

const LONGEST_SET_UP_SEC = 15;

const onBothSides = (set) =>
  MOVES[set.moveId].isOneSided ? Object.keys(SIDES).map((side) => ({ ...set, side })) : [set];

const secondsOf = (sets) =>
  sets.reduce((total, { lengthSec, restSec = 0 }) => total + lengthSec + restSec, 0);

const easySets = (section, moveIds, lengthSec) =>
  moveIds.flatMap((moveId) => onBothSides({ section, moveId, lengthSec }));

/** Every circuit gets one round, and then they take turns to get more, the first circuit first. */
function countRounds(roundSecs, freeSec) {
  const rounds = roundSecs.map(() => 1);
  let leftSec = freeSec - roundSecs.reduce((total, seconds) => total + seconds);
  while (roundSecs.some((seconds) => seconds <= leftSec)) {
    for (const [index, seconds] of roundSecs.entries()) {
      if (seconds > leftSec) continue;
      rounds[index] += 1;
      leftSec -= seconds;
    }
  }
  return rounds;
}

/** As many rounds of the circuits as fit, and then a last set of whichever moves still do. */
function workSets(circuits, pace, freeSec) {
  const setsOf = (moveId) => onBothSides({ ...setOf(moveId, pace), restSec: pace.restSec });
  const oneRoundOfEach = circuits.map((circuit) => circuit.flatMap(setsOf));
  const sets = countRounds(oneRoundOfEach.map(secondsOf), freeSec).flatMap((rounds, index) => {
    const section = circuits.length > 1 ? `${pace.sectionName} ${index + 1}` : pace.sectionName;
    const numbers = rounds > 1 ? Array.from({ length: rounds }, (_, round) => round + 1) : [null];
    return numbers.flatMap((round) =>
      oneRoundOfEach[index].map((set) => ({ ...set, section, round })),
    );
  });
  for (const lastSets of circuits.at(-1).map(setsOf)) {
    if (secondsOf([...sets, ...lastSets]) > freeSec) continue;
    sets.push(
      ...lastSets.map((set) => ({ ...set, section: pace.isCalm ? 'Once more' : 'Finisher' })),
    );
  }
  return sets;
}

/** A warm-up, rounds of each circuit (a list of move ids) and a cool-down that fill the class. */
export function buildTimeline({ durationMin, circuits, pace }) {
  const endSec = durationMin * 60;
  const workMoves = circuits.flat().map((id) => MOVES[id]);
  const easySec = durationMin < 15 ? 25 : 40;
  const warmUp = easySets(
    'Warm-up',
    warmUpFor(workMoves, Math.ceil(durationMin / 9), pace),
    easySec,
  );
  warmUp.at(-1).restSec = Math.min(pace.restSec, LONGEST_SET_UP_SEC);
  const coolDown = easySets(
    'Cool-down',
    coolDownFor(workMoves, Math.ceil(durationMin / 12)),
    easySec - 10,
  );
  const work = workSets(circuits, pace, endSec - secondsOf([...warmUp, ...coolDown]));

  // The stretches share what time is left, and the closing breath takes the odd seconds.
  const coolDownSec = endSec - secondsOf([...warmUp, ...work]);
  const holdSec = Math.floor(coolDownSec / coolDown.length / LOOP_SEC) * LOOP_SEC;
  for (const set of coolDown) set.lengthSec = holdSec;
  coolDown.at(-1).lengthSec += coolDownSec - secondsOf(coolDown);

  let clock = 0;
  return [...warmUp, ...work, ...coolDown].map(({ restSec = 0, ...set }) => {
    const step = { round: null, side: null, reps: null, ...set, startSec: clock };
    clock += set.lengthSec + restSec;
    return step;
  });
}
