import {
  BODY_PARTS,
  CATEGORIES,
  DEMANDS,
  EQUIPMENT,
  GOALS,
  LEVELS,
  SIDES,
  TAGS,
} from '@fourte/rules/vocabulary';
import {
  CellFault,
  choice,
  flag,
  lines,
  list,
  number,
  orNone,
  reference,
  text,
  wholeNumber,
} from './cells.js';
import { dateReader } from './dates.js';
import { ingredients } from './ingredients.js';
import { videoTimeReader } from './videoTimes.js';

const minutes = wholeNumber(/m(in(ute)?s?)?\.?$/i);
const file = orNone(text);
const bodyParts = list(choice(BODY_PARTS));
const equipment = list(choice(EQUIPMENT));
const demands = list(choice(DEMANDS));
const premium = (cell) => (/^(premium|free)$/i.test(cell) ? /^p/i.test(cell) : flag(cell));

// These two must see the whole sheet before they can read one cell of it.
const date = { readerFor: (field, sheet) => dateReader(sheet.cellsOf(field), sheet) };
const videoTime = {
  readerFor: (field, { cellsOf }) =>
    videoTimeReader(['startSec', 'endSec'].flatMap(cellsOf), cellsOf('lengthSec')),
};

/** One count for every level, or three, as in "10/12/15". */
function reps(cell) {
  const counts = cell
    .replace(/ ?reps?$/i, '')
    .split(/\s*[/,;]\s*|\s+/)
    .map(number());
  if (![1, 3].includes(counts.length) || !counts.every(Number.isFinite)) {
    throw new CellFault(`"${cell}" isn’t one number, or one for each level, like "10, 12, 15".`);
  }
  const [beginner, intermediate = beginner, advanced = beginner] = counts;
  return { beginner, intermediate, advanced };
}

/** An option is another move, unless it comes with a cue: in a column of its own, or after a colon. */
function optionOf(given, name, cue) {
  if (name || cue) return { name: name ?? given, cue };
  if (typeof given !== 'string') return given;
  const [, ownName, ownCue] = /^(.+?):(.+)$/s.exec(given) ?? [];
  return ownName ? { name: ownName, cue: ownCue } : reference(given);
}

/**
 * The sheets that the import reads. Each has:
 * - `columns`: the reader of each field's cells;
 * - `aliases`, optional: other names of columns;
 * - `toRecord(values)`, optional: for fields that are made from several columns, or several from one.
 */
export const SHEET_LAYOUTS = {
  classes: {
    columns: {
      id: text,
      title: text,
      description: text,
      category: choice(CATEGORIES),
      level: choice({ ...LEVELS, all: 'All levels' }),
      allLevels: flag,
      durationMin: minutes,
      isLighter: flag,
      isReplay: flag,
      bodyParts,
      equipment,
      tags: list(choice(TAGS)),
      premium,
      publishedAt: date,
      video: text,
      thumbnail: file,
      captions: file,
      demands,
      exercises: list(reference),
    },
    aliases: {
      duration: 'durationMin',
      minutes: 'durationMin',
      published: 'publishedAt',
      replay: 'isReplay',
    },
    toRecord: ({ level, allLevels, ...values }) => ({
      ...values,
      level: level === 'all' ? 'beginner' : level,
      allLevels: level === 'all' || (allLevels ?? (level ? false : undefined)),
    }),
  },

  moves: {
    columns: {
      id: text,
      name: text,
      cue: text,
      bodyParts,
      equipment,
      demands,
      demandsChecked: flag,
      easier: orNone(text),
      easierName: text,
      easierCue: text,
      harder: orNone(text),
      harderName: text,
      harderCue: text,
      swaps: list(reference),
      clip: file,
      howTo: lines(),
    },
    toRecord: ({ easierName, easierCue, harderName, harderCue, ...values }) => ({
      ...values,
      easier: optionOf(values.easier, easierName, easierCue),
      harder: optionOf(values.harder, harderName, harderCue),
    }),
  },

  timings: {
    columns: {
      classId: reference,
      section: text,
      round: number(),
      moveId: reference,
      side: orNone(choice({ ...SIDES, both: 'Both sides' })),
      startSec: videoTime,
      lengthSec: videoTime,
      endSec: videoTime,
      reps: orNone(reps),
      repsBeginner: number(),
      repsIntermediate: number(),
      repsAdvanced: number(),
      tempo: orNone(text),
    },
    aliases: {
      class: 'classId',
      move: 'moveId',
      start: 'startSec',
      length: 'lengthSec',
      end: 'endSec',
      beginner: 'repsBeginner',
      intermediate: 'repsIntermediate',
      advanced: 'repsAdvanced',
    },
  },

  recipes: {
    columns: {
      id: text,
      title: text,
      description: orNone(text),
      kcal: wholeNumber(/k?cal(orie)?s?$/i),
      protein: number(/g(rams?)?$/i),
      minutes: orNone(minutes),
      servings: number(/servings?$/i),
      tags: list(text),
      ingredients,
      steps: lines(),
      photo: file,
      publishedAt: date,
      goals: list(choice(GOALS)),
      premium,
    },
    aliases: { calories: 'kcal', published: 'publishedAt' },
  },

  liveSessions: {
    columns: {
      id: text,
      title: text,
      description: orNone(text),
      startsAt: date,
      durationMin: minutes,
    },
    aliases: { starts: 'startsAt', duration: 'durationMin', minutes: 'durationMin' },
  },
};
