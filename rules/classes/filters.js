import { BODY_PARTS, CATEGORIES, EQUIPMENT_CHOICES, LEVELS } from '../vocabulary.js';
import { isAtLevel } from './fit.js';

const LENGTH_BANDS = { under15: [0, 14], '15to30': [15, 30], '30to45': [30, 45] };

const isInBand = (minutes, band) =>
  minutes >= LENGTH_BANDS[band][0] && minutes <= LENGTH_BANDS[band][1];

/** The filters with several choices. Choices within one widen the list, and filters together narrow it. */
export const CHOICE_FILTERS = {
  categories: {
    label: 'Category',
    choices: CATEGORIES,
    admits: (lesson, chosen) => chosen.includes(lesson.category),
  },
  bodyParts: {
    label: 'Body part',
    choices: BODY_PARTS,
    admits: (lesson, chosen) => chosen.some((part) => lesson.bodyParts.includes(part)),
  },
  lengths: {
    label: 'Length',
    choices: { under15: 'Under 15 min', '15to30': '15–30 min', '30to45': '30–45 min' },
    admits: (lesson, chosen) => chosen.some((band) => isInBand(lesson.durationMin, band)),
  },
  // The choices are what she has, so a class that needs nothing always passes.
  equipment: {
    label: 'Equipment',
    choices: EQUIPMENT_CHOICES,
    admits: (lesson, chosen) => lesson.equipment.every((item) => chosen.includes(item)),
  },
  levels: {
    label: 'Level',
    choices: LEVELS,
    admits: (lesson, chosen) => chosen.some((level) => isAtLevel(lesson, level)),
  },
};

export const isExpress = (lesson) => lesson.durationMin < 30;

/** Each filter in use, as `[key, admits(lesson)]`. */
function testsInUse(filters, switches) {
  const choices = Object.entries(CHOICE_FILTERS)
    .filter(([key]) => filters[key]?.length > 0)
    .map(([key, { admits }]) => [key, (lesson) => admits(lesson, filters[key])]);
  return [...choices, ...Object.entries(switches).filter(([key]) => filters[key])];
}

export function filterClasses(classes, filters = {}) {
  const tests = testsInUse(filters, { express: isExpress });
  return classes.filter((lesson) => tests.every(([, admits]) => admits(lesson)));
}

/** Classes grouped by the filters that keep them out, named like "levels express". The rest are under "". */
function groupByObstacles(classes, tests) {
  const groups = new Map([['', []]]);
  for (const lesson of classes) {
    let obstacles = '';
    for (const [key, admits] of tests) {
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

/**
 * The filtered list, with what each choice would give beside the other filters, and a `wayOut` of an empty one.
 *
 * @param moreSwitches - Further on-or-off filters, as `{key: admits(lesson)}`.
 */
export function surveyClasses(classes, filters, moreSwitches) {
  const switches = { express: isExpress, ...moreSwitches };
  const groups = groupByObstacles(classes, testsInUse(filters, switches));
  const matches = groups.get('');

  const counts = {};
  for (const [key, admits] of Object.entries(switches)) counts[key] = matches.filter(admits).length;
  for (const [key, { choices, admits }] of Object.entries(CHOICE_FILTERS)) {
    const candidates = matches.concat(groups.get(key) ?? []);
    const countWith = (chosen) => candidates.filter((lesson) => admits(lesson, chosen)).length;
    counts[key] = Object.fromEntries(
      Object.keys(choices).map((choice) => [choice, countWith([choice])]),
    );
  }
  return { matches, counts, wayOut: matches.length === 0 ? findWayOut(groups) : null };
}
