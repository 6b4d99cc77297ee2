import assert from 'node:assert/strict';
import { toClockSec, toVideoSec } from '@fourte/rules/classes/classLength';
import { endOf } from '@fourte/rules/classes/timeline';

const secondsIn = (steps, name) =>
  steps
    .filter(({ section }) => section === name)
    .reduce((total, { lengthSec }) => total + lengthSec, 0);

/** Holds a shorter `version` to its rules. The class has sections named "Warm-up" and "Cool-down". */
export function assertKeepsItsRules(lesson, version) {
  const { minutes, parts, lengthSec, sections } = version;
  const must = (holds, rule) => assert.ok(holds, `${lesson.id} in ${minutes} minutes must ${rule}`);
  const keptStarts = new Set(version.moves.map(({ startSec }) => startSec));
  const kept = lesson.moves.filter(({ startSec }) => keptStarts.has(startSec));

  must(lengthSec <= minutes * 60 && lengthSec >= (minutes - 3) * 60, 'end just under the limit');
  must(secondsIn(kept, 'Warm-up') >= Math.min(120, secondsIn(lesson.moves, 'Warm-up')), 'warm up');
  must(
    secondsIn(kept, 'Cool-down') >= Math.min(60, secondsIn(lesson.moves, 'Cool-down')),
    'cool down',
  );

  const work = lesson.moves.filter(({ section }) => !['Warm-up', 'Cool-down'].includes(section));
  const keptWork = work.filter((step) => kept.includes(step));
  const firstRound = work.filter(
    ({ section, round }) => section === work[0].section && round === work[0].round,
  );
  must(keptWork.length >= firstRound.length, 'keep the first round');
  must(
    keptWork.every((step, index) => step === work[index]),
    'drop the latest work first',
  );

  const doneOn = (which) =>
    String(
      kept
        .filter(({ side }) => side === which)
        .map(({ move }) => move.id)
        .sort(),
    );
  must(doneOn('left') === doneOn('right'), 'work both sides or neither');

  const cuts = parts.flatMap(({ startSec, endSec }) => [startSec, endSec]);
  must(parts.length <= 6, 'jump five times at most');
  must(
    cuts.every((cut, index) => index === 0 || cut > cuts[index - 1]),
    'only jump forward',
  );
  must(
    !lesson.moves.some((step) => cuts.some((cut) => cut > step.startSec && cut < endOf(step))),
    'jump only between steps',
  );

  must(
    sections.reduce((total, section) => total + section.lengthSec, 0) === lengthSec,
    'be spanned by its sections',
  );
  must(
    kept.every(({ startSec }) => toVideoSec(version, toClockSec(version, startSec)) === startSec),
    'map her clock to the video and back',
  );
}
