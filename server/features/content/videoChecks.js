import { problemAt } from './problems.js';

// Timings are typed in whole seconds, and a video rarely ends on one.
const END_MARGIN_SEC = 1;

const clockOf = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

function* mismatchesOf({ record, lengthSec }, lastCaptionSec) {
  const minutes = lengthSec / 60;
  if (Math.abs(minutes - record.durationMin) > 1) {
    yield [
      'durationMin',
      `This is ${record.durationMin}, but the video runs ${clockOf(lengthSec)}.`,
    ];
  }
  const late = record.moves.findIndex(
    (step) => step.startSec + step.lengthSec > lengthSec + END_MARGIN_SEC,
  );
  if (late >= 0) {
    yield [
      `moves.${late}.lengthSec`,
      `This ends after the video, which runs ${clockOf(lengthSec)}.`,
    ];
  }
  if (lastCaptionSec > lengthSec) {
    yield ['captions', 'The captions go on after the video ends. Are they for another cut?'];
  }
}

/** Warnings for the classes whose label, timings or captions don't match the length of their video. */
export function findLengthWarnings(entries, sources) {
  const lengths = new Map(sources.map(({ key, facts }) => [key, facts.lengthSec]));
  return entries
    .filter(({ lengthSec }) => lengthSec)
    .flatMap((entry) =>
      [...mismatchesOf(entry, lengths.get(entry.record.captions))].map(([field, message]) =>
        problemAt(entry, field, message),
      ),
    );
}
