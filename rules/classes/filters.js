import { BODY_PARTS, CATEGORIES, EQUIPMENT_CHOICES, LEVELS, TAGS } from '../vocabulary.js';
import { isFreeOf } from './fit.js';

const LENGTH_BANDS = { under15: [0, 14], '15to30': [15, 30], '30to45': [30, 45] };

const ANY_LEVEL = Object.keys(LEVELS);
const ANY_EQUIPMENT = Object.keys(EQUIPMENT_CHOICES);

const bandsOf = ({ durationMin }) =>
  Object.keys(LENGTH_BANDS).filter(
    (band) => durationMin >= LENGTH_BANDS[band][0] && durationMin <= LENGTH_BANDS[band][1],
  );

const needsOnly = (lesson, owned) => lesson.equipment.every((item) => owned.includes(item));

/**
 * The filters with several choices. Choices within one widen the list, and filters together narrow it.
 * `choicesOf(lesson)` gives each choice that lists the class when it is the only one chosen.
 */
export const CHOICE_FILTERS = {
  categories: { label: 'Category', choices: CATEGORIES, choicesOf: ({ category }) => [category] },
  lengths: {
    label: 'Length',
    choices: { under15: 'Under 15 min', '15to30': '15–30 min', '30to45': '30–45 min' },
    choicesOf: bandsOf,
  },
  bodyParts: { label: 'Body part', choices: BODY_PARTS, choicesOf: ({ bodyParts }) => bodyParts },
  // The choices are what she has, so a class that needs nothing always passes.
  equipment: {
    label: 'Equipment',
    choices: EQUIPMENT_CHOICES,
    choicesOf: (lesson) => ANY_EQUIPMENT.filter((item) => needsOnly(lesson, [item])),
    admits: needsOnly,
  },
  levels: {
    label: 'Level',
    choices: LEVELS,
    choicesOf: ({ level, allLevels }) => (allLevels ? ANY_LEVEL : [level]),
  },
  tags: { label: 'Collection', choices: TAGS, choicesOf: ({ tags }) => tags },
};

export const isExpress = (lesson) => lesson.durationMin < 30;

/** The on-or-off filters that depend on the class alone. */
const SWITCHES = {
  express: isExpress,
  noJumping: (lesson) => isFreeOf(lesson, 'jumping'),
  standing: (lesson) => isFreeOf(lesson, 'floor'),
  captions: (lesson) => Boolean(lesson.hasCaptions),
  free: (lesson) => !lesson.premium,
};

/** Each filter in use, as `{key, admits(lesson)}`. */
function testsInUse(filters, switches) {
  const choices = Object.entries(CHOICE_FILTERS).flatMap(([key, { choicesOf, admits }]) => {
    const chosen = filters[key] ?? [];
    const hasChosen = (lesson) => choicesOf(lesson).some((choice) => chosen.includes(choice));
    if (chosen.length === 0) return [];
    return { key, admits: admits ? (lesson) => admits(lesson, chosen) : hasChosen };
  });
  const switchedOn = Object.keys(switches).filter((key) => filters[key]);
  return [...choices, ...switchedOn.map((key) => ({ key, admits: switches[key] }))];
}

/** Classes grouped by the filters that keep them out, named like "levels express". The rest are under "". */
function groupByObstacles(classes, tests) {
  const groups = new Map([['', []]]);
  for (const lesson of classes) {
    let obstacles = '';
    for (const { key, admits } of tests) {
      if (!admits(lesson)) obstacles = obstacles ? `${obstacles} ${key}` : key;
    }
    if (groups.has(obstacles)) groups.get(obstacles).push(lesson);
    else groups.set(obstacles, [lesson]);
  }
  return groups;
}

/** The fewest filters to drop that bring classes back, and of those the ones that bring most. */
function findWayOut(groups) {
  const ways = [...groups]
    .slice(1)
    .map(([obstacles, kept]) => ({ drop: obstacles.split(' '), count: kept.length }));
  return ways.sort((a, b) => a.drop.length - b.drop.length || b.count - a.count)[0] ?? null;
}

function countByChoice(classes, { choices, choicesOf }) {
  const counts = Object.fromEntries(Object.keys(choices).map((choice) => [choice, 0]));
  for (const lesson of classes) for (const choice of choicesOf(lesson)) counts[choice] += 1;
  return counts;
}

/**
 * The classes that pass `filters`, as `matches`. `counts` holds what each choice would give beside
 * the other filters, and `wayOut` says what to drop when nothing matches.
 *
 * @param [herSwitches] - Further on-or-off filters, as `{key: admits(lesson)}`.
 */
export function filterClasses(classes, filters, herSwitches) {
  const switches = { ...SWITCHES, ...herSwitches };
  const groups = groupByObstacles(classes, testsInUse(filters, switches));
  const matches = groups.get('');

  const counts = {};
  for (const [key, admits] of Object.entries(switches)) counts[key] = matches.filter(admits).length;
  for (const [key, filter] of Object.entries(CHOICE_FILTERS)) {
    counts[key] = countByChoice(matches.concat(groups.get(key) ?? []), filter);
  }
  return { matches, counts, wayOut: matches.length === 0 ? findWayOut(groups) : null };
}
