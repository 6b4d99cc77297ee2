import { methodClassIdsOf } from '../classes/browsing.js';
import { isExpress } from '../classes/filters.js';
import { isFreeOf } from '../classes/fit.js';
import { CASUAL_CLASS_WORDS } from './casualWords.js';
import { createSearch } from './search.js';
import { phrasesOf } from './words.js';

const QUICK_MINUTES = 20;

const inCategory =
  (...categories) =>
  (lesson) =>
    categories.includes(lesson.category);

// The instructor lists a class's main body part first.
const works =
  (...parts) =>
  ({ bodyParts }) =>
    parts.includes(bodyParts[0]) ? 1 : 0.5 * bodyParts.some((part) => parts.includes(part));

const atLevel = (level) => (lesson) => (lesson.allLevels ? 0.5 : lesson.level === level);

const uses = (item) => (lesson) => lesson.equipment.includes(item);

const tagged = (tag) => (lesson) => lesson.tags.includes(tag);

const freeOf =
  (...demands) =>
  (lesson) =>
    demands.every((demand) => isFreeOf(lesson, demand));

/** A class whose demands are unknown neither has one nor is without it. */
const demanding = (demand) => ({
  applies: (lesson) => lesson.demands.includes(demand),
  isAbsent: freeOf(demand),
});

/** The same classes as `applies` gives, led by those whose title says so too. */
const ledByTitle = (pattern, applies) => (lesson) =>
  applies(lesson) * (pattern.test(lesson.title) ? 1 : 0.6);

function gentleness(lesson) {
  if (lesson.tags.includes('recovery')) return lesson.tags.includes('postnatal') ? 0.7 : 1;
  return 0.5 * (lesson.category === 'yoga' && lesson.level !== 'advanced');
}

const isLifting = (lesson) =>
  uses('dumbbells')(lesson) * ({ strength: 1, sculpt: 0.5 }[lesson.category] ?? 0);

/** From the ways to say a thing to how far it holds for a class. */
const EVERYDAY_WORDS = {
  'strength, strengthen, strengthening, stronger, resistance training, muscle, build muscle':
    inCategory('strength'),
  'lifting, weight lifting, weightlifting, weight training, lift weights': isLifting,
  'sculpt, sculpting': inCategory('sculpt'),
  'cardio, aerobics, stamina': inCategory('cardio'),
  toning: inCategory('toning'),
  'tone, toned': inCategory('toning', 'sculpt'),
  'yoga, vinyasa, hatha': inCategory('yoga'),
  'hiit, hit, intervals, high intensity, tabata': inCategory('hiit'),
  pilates: inCategory('pilates'),
  'barre, ballet': inCategory('barre'),
  'fat, fat burn, fat burning, burn fat, fat loss, lose fat, weight loss, lose weight, burn calories, sweat, sweaty':
    inCategory('hiit', 'cardio'),

  'full body, fullbody, total body, whole body, all over': works('full_body'),
  'upper body, upper': works('arms', 'shoulders', 'back', 'chest'),
  'lower body': works('legs', 'glutes'),
  'glutes, butt, bum, booty, bottom, buttocks, hips': works('glutes'),
  'legs, leg day, thighs, inner thighs, outer thighs, quads, hamstrings, calves': works('legs'),
  'core, abs, lower abs, abdominals, obliques, tummy, stomach, belly, belly fat, waist, six pack, love handles':
    ledByTitle(/\b(core|abs)\b/i, works('core')),
  'arms, arm day, upper arms, biceps, triceps': works('arms'),
  'shoulders, delts': works('shoulders'),
  'back, upper back, lower back': works('back'),
  posture: ledByTitle(/posture/i, (lesson) => lesson.bodyParts.includes('back')),
  'chest, pecs': works('chest'),

  'beginner, easy, starter, newbie, first time, first ever': atLevel('beginner'),
  'intermediate, medium, moderate': atLevel('intermediate'),
  'advanced, hard, tough, intense, challenging, difficult': atLevel('advanced'),

  express: isExpress,
  'quick, short, fast, speedy': (lesson) =>
    lesson.durationMin <= QUICK_MINUTES ? 1 : 0.5 * isExpress(lesson),
  long: (lesson) => !isExpress(lesson),
  'captions, captioned, closed captions, subtitles, subtitled, cc, deaf, hard of hearing': (
    lesson,
  ) => Boolean(lesson.hasCaptions),
  'free, for free': (lesson) => !lesson.premium,

  'dumbbells, weights, hand weights, free weights, db': uses('dumbbells'),
  'bands, banded, resistance bands, mini bands, loop bands': (lesson) =>
    lesson.category === 'band' ? 1 : 0.5 * uses('bands')(lesson),
  'equipment, kit, gear, props': (lesson) => lesson.equipment.length > 0,
  'bodyweight, body weight, calisthenics': (lesson) => lesson.equipment.length === 0,

  'low impact, quiet, apartment': freeOf('jumping'),
  'standing, stand up': freeOf('floor'),
  'knee friendly, bad knees, sore knees, knee pain, easy on the knees': freeOf(
    'jumping',
    'deep_knee_bend',
    'kneeling',
  ),
  'wrist friendly, bad wrists, sore wrists, wrist pain': freeOf('weight_on_wrists'),
  'back friendly, bad back, sore back, back pain, lower back pain': freeOf(
    'loaded_bending',
    'swings',
  ),
  'shoulder friendly, bad shoulder, sore shoulder, shoulder pain': freeOf('overhead', 'dips'),

  'pregnancy, pregnant, prenatal, pre natal, antenatal, expecting, bump': tagged('pregnancy'),
  'trimester, first trimester, second trimester, third trimester': tagged('pregnancy'),
  '1st trimester, 2nd trimester, 3rd trimester': tagged('pregnancy'),
  'postnatal, post natal, postpartum, post partum, after a birth, after birth': tagged('postnatal'),
  'after baby, post baby, after pregnancy, post pregnancy, new mom, new mum': tagged('postnatal'),
  'diastasis, diastasis recti, ab separation, c section, cesarean, caesarean': tagged('postnatal'),
  'pelvic floor, pelvic, kegels': ledByTitle(/pelvic/i, tagged('postnatal')),
  'menopause, menopausal, perimenopause, peri menopause, midlife, over 50, bone density':
    tagged('menopause'),
  'recovery, active recovery, recover, rest day, gentle, restorative, relax, relaxing': gentleness,
  'sore, tired, stress, sleep, bedtime, before bed, evening, wind down, unwind, chill, calm, calming, period, cramps':
    gentleness,
  'stretch, stretching, cool down, cooldown, flexibility': ledByTitle(/stretch/i, gentleness),
  'mobility, stiff, tight, warm up, hip opener': ledByTitle(/mobility/i, gentleness),
  'travel, traveling, travelling, hotel, hotel room, vacation, holiday': tagged('travel'),
};

const MEANINGS = [
  ...Object.entries(EVERYDAY_WORDS).map(([said, applies]) => ({ said, applies })),
  { said: 'jumping, jumps, impact, high impact, plyo, plyometrics', ...demanding('jumping') },
  { said: 'floor, floor work, floorwork, mat, mat work', ...demanding('floor') },
  { said: 'kneeling, kneel', ...demanding('kneeling') },
  { said: 'wrists', isAbsent: freeOf('weight_on_wrists') },
  { said: 'knees', isAbsent: freeOf('deep_knee_bend', 'kneeling') },
  { said: 'overhead', isAbsent: freeOf('overhead') },
  { said: 'lying, lying down', isAbsent: freeOf('lying_on_back', 'lying_on_front') },
];

const SYNONYMS = [
  { said: 'walking', finds: 'walk' },
  { said: 'boxing, kickboxing, kick boxing', finds: 'kickboxing, jab' },
  { said: 'press up, pressup', finds: 'push up' },
  { said: 'rdl', finds: 'romanian deadlift' },
  { said: 'dead lift', finds: 'deadlift' },
  { said: 'hip thrust', finds: 'bridge' },
  { said: 'star jump', finds: 'jumping jack' },
  { said: 'morning', finds: 'sunrise, wake up' },
];

// She may well search for these, so none is taken for a typo where no class has it.
const OTHER_EXERCISE =
  phrasesOf(`ball, bench, bike, dance, hike, kettlebell, ride, rope, run, running,
  spin, swim, wall, burpee, crunch, lunge, plank, push up, pushup, sit up, situp, squat, twist`);

const STYLES =
  phrasesOf(`strength, sculpt, sculpting, cardio, toning, tone, toned, yoga, hiit, pilates,
  barre, sweaty, zumba, crossfit`);

/** "20 min" takes in 15 to 25 minutes, the nearest first. */
function nearness(minutes, wanted) {
  const leeway = Math.min(5, Math.max(3, wanted / 4));
  return Math.max(0, 1 - Math.abs(minutes - wanted) / (Math.floor(leeway) + 1));
}

/** Searches classes by what they are, by title and by their moves; see `createSearch`. */
export function createClassSearch(classes, movesById, programs = []) {
  const methodIds = methodClassIdsOf(programs);
  const method = {
    said: 'method, four day method, 4 day method',
    applies: ({ id }) => methodIds.has(id),
  };
  return createSearch(classes, {
    meanings: [...MEANINGS, method],
    synonyms: SYNONYMS,
    measures: [
      { units: ['minute'], valueOf: ({ durationMin }) => durationMin, nearness },
      // "20 weeks pregnant" doesn't ask for 20 minutes.
      { units: ['week', 'month'], valueOf: () => 1, nearness: () => true },
    ],
    detailsOf: ({ moveIds }) => moveIds.map((id) => movesById.get(id)?.name ?? id),
    hasAllDetails: ({ isTimed }) => isTimed,
    filler: `class, workout, work out, work, exercise, session, routine, video, training, train, move,
      home, woman, level, after, during, while, safe, focus, flat, light, busy, mom, mum`,
    realWords: OTHER_EXERCISE,
    optional: [STYLES, OTHER_EXERCISE],
    casual: CASUAL_CLASS_WORDS,
  });
}
