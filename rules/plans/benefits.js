import { capitalized, countOf, listOf } from '../basics/text.js';

function methodBenefit({ hasMethod, hasNewBlocks }) {
  const detail = hasNewBlocks ? 'New workouts every two weeks' : 'Under three hours a week';
  return hasMethod && { kind: 'method', title: 'The four-day method', detail };
}

function classBenefit({ classes, liveClasses, programTitles: [program, ...others] }) {
  const onDemand = classes > 0 && countOf(classes, 'class', 'classes');
  const live = liveClasses > 0 && 'live classes';
  const more = others.length > 0 && countOf(others.length, 'more program');
  return (
    (onDemand || live) && {
      kind: 'classes',
      title: capitalized([onDemand, live].filter(Boolean).join(', plus ')),
      detail: program ? listOf([program, more].filter(Boolean)) : 'On your phone, tablet or TV',
    }
  );
}

function foodBenefit({ recipes, mealPlans, guides }) {
  const food = [
    mealPlans > 0 && 'meal plans',
    guides > 0 && 'guides',
    recipes > 0 && countOf(recipes, 'recipe'),
  ].filter(Boolean);
  const detail =
    recipes > 0 ? 'With a shopping list written for you' : 'Eat well for your training';
  return food.length > 0 && { kind: 'food', title: capitalized(listOf(food)), detail };
}

const everydayBenefit = ({ classes }) =>
  classes > 0
    ? {
        kind: 'downloads',
        title: 'Downloads and community',
        detail: 'Train offline, post and message',
      }
    : { kind: 'community', title: 'The community', detail: 'Post, comment and message' };

/** What a plan opens, as `{kind, title, detail}`. It names only what the instructor has `published`. */
export const benefitsOf = (published) =>
  [methodBenefit, classBenefit, foodBenefit, everydayBenefit]
    .map((benefitOf) => benefitOf(published))
    .filter(Boolean);
