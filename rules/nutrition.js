import { mondayOf, weekOf } from './days.js';

export const GUIDE_KINDS = { guide: 'Guide', resource: 'Resource', template: 'Template' };

/** What suits her goal, then the rest, each in the order given. */
export function goalFirst(items, goal) {
  const suits = ({ goals }) => goals.includes(goal);
  return [...items.filter(suits), ...items.filter((item) => !suits(item))];
}

/** Every tag in use, the most used first. */
export function tagsOf(recipes) {
  const uses = new Map();
  for (const { tags } of recipes) {
    for (const tag of tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
}

export const withTags = (recipes, wanted) =>
  recipes.filter(({ tags }) => wanted.every((tag) => tags.includes(tag)));

/** The planned days of the week that holds `day`, from any month's plan. A plan for her goal wins. */
export function plannedWeek(plans, day, goal) {
  const planned = goalFirst(plans, goal).flatMap(({ days }) => days);
  return weekOf(day).flatMap((date) => planned.find((other) => other.date === date) ?? []);
}

/** Whether any meals are planned in a week before, and in a week after, the one that holds `day`. */
export function plannedAround(plans, day) {
  const monday = mondayOf(day);
  const mondays = plans.flatMap(({ days }) => days.map(({ date }) => mondayOf(date)));
  return {
    hasEarlier: mondays.some((other) => other < monday),
    hasLater: mondays.some((other) => other > monday),
  };
}
