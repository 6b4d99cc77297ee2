import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClassSearch } from '@fourte/rules/search/classSearch';
import { createRecipeSearch } from '@fourte/rules/search/recipeSearch';
import { byScore } from '@fourte/rules/search/search';
import fc from 'fast-check';
import { lessonOf, viewOfSamples } from '../support/catalogView.js';
import { sampleRecipes, servedRecipeOf } from '../support/nutrition.js';
import { CLASS_QUERIES, NOTHING, RECIPE_QUERIES } from '../support/searchQueries.js';

const { classes, movesById, programs, blocks } = viewOfSamples(Date.parse('2027-01-09T12:00:00Z'));
const recipes = sampleRecipes();

const searchClasses = createClassSearch(classes, movesById, programs);
const searchRecipes = createRecipeSearch(recipes);
const classesFor = (text) => byScore(classes, searchClasses(text).scores);
const recipesFor = (text) => byScore(recipes, searchRecipes(text).scores);
const titlesOf = (items) => items.map(({ title }) => title);

test('of a hundred things that members type, at least 95 start right, and none lists a contradiction', (t) => {
  const answers = [
    ...CLASS_QUERIES.map((query) => [classesFor(query[0]), ...query]),
    ...RECIPE_QUERIES.map((query) => [recipesFor(query[0]), ...query]),
  ];
  assert.equal(answers.length, 100);
  const missed = answers
    .filter(([[first], , isRight]) => (isRight === NOTHING ? first : !first || !isRight(first)))
    .map(([[first], typed]) => `${typed}: ${first?.title}`);
  t.diagnostic(`${100 - missed.length} of 100 right. ${missed.join('; ')}`);
  assert.ok(missed.length <= 5, missed.join('\n'));
  for (const [found, typed, , contradicts = () => false] of answers) {
    assert.deepEqual(titlesOf(found.filter(contradicts)), [], typed);
  }
});

test('a title stays in the results at every letter, and leads them once it is whole', () => {
  for (const [items, find] of [
    [classes, classesFor],
    [recipes, recipesFor],
  ]) {
    for (const { title } of items) assert.equal(find(title)[0]?.title, title);
    const property = fc.property(
      fc.constantFrom(...titlesOf(items)),
      fc.nat(30),
      (title, letters) => titlesOf(find(title.slice(0, letters))).includes(title),
    );
    fc.assert(property, { seed: 1, numRuns: 400 });
  }
});

test('any text at all gets an answer', () => {
  const word = fc.constantFrom(
    'no',
    'or',
    'free',
    '20',
    'under',
    'constructor',
    '(',
    'é',
    '🥦',
    '寿司',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word).map((words) => words.join(' ')),
  );
  const property = fc.property(text, (typed) =>
    [classesFor, recipesFor].every((find) => find(typed)),
  );
  fc.assert(property, { seed: 2, numRuns: 200 });
});

describe('classes', () => {
  test('a category lists every one of its classes, ahead of any other', () => {
    for (const category of ['hiit', 'yoga', 'cardio']) {
      const expected = classes.filter((lesson) => lesson.category === category);
      for (const typed of [category, ` ${category.toUpperCase()} classes `]) {
        assert.deepEqual(titlesOf(classesFor(typed).slice(0, expected.length)), titlesOf(expected));
      }
    }
  });

  test('“four-day method” lists each block’s twelve classes', () => {
    assert.equal(classesFor('four-day method').length, 12 * blocks.length);
  });

  test('a title comes before a move, and a cool-down doesn’t make a stretching class', () => {
    assert.equal(classesFor('squat')[0].title, 'Squat School');
    assert.ok(classesFor('squat').length > 20);
    assert.ok(classesFor('stretch').length < classes.length / 5);
  });

  test('a class that fits her passes a closer match, but not a quoted title or one by a move alone', () => {
    const firstFor = (text, title) =>
      byScore(classes, searchClasses(text).scores, (lesson) => lesson.title === title)[0].title;
    assert.equal(firstFor('20 min legs', 'Living Room Legs'), 'Living Room Legs');
    assert.equal(firstFor('quiet cardio', 'Walk It Out'), 'Quiet Cardio');
    assert.equal(firstFor('squat', 'Heavy Leg Day'), 'Squat School');
  });

  test('a look-alike is tried only for a likely typo, and is named', () => {
    const searchedFor = (text) => searchClasses(text).searchedFor;
    assert.deepEqual(['SQAUT  schol', 'yoag', 'no jumpng'].map(searchedFor), [
      'squat school',
      'yoga',
      'no jumping',
    ]);
    assert.deepEqual(
      ['squat', 'diastasis', 'tennis', 'pila'].map(searchedFor),
      Array(4).fill(null),
    );
    assert.ok(!titlesOf(classesFor('diastasis')).includes('Go the Distance'));
  });

  test('“or” widens, and other ways to say no rule out too', () => {
    const valuesOf = (text, valueOf) => [...new Set(classesFor(text).map(valueOf))].sort();
    assert.deepEqual(
      valuesOf('barre or hiit', ({ category }) => category),
      ['barre', 'hiit'],
    );
    assert.deepEqual(
      valuesOf('equipment free', ({ equipment }) => equipment.length),
      [0],
    );
    assert.deepEqual(
      valuesOf('not too hard', ({ level }) => level),
      ['beginner', 'intermediate'],
    );
    assert.deepEqual(
      titlesOf(classesFor('i don’t want to jump')),
      titlesOf(classesFor('no jumping')),
    );
    assert.deepEqual(titlesOf(classesFor('20 weeks pregnant')), titlesOf(classesFor('pregnant')));
  });

  test('a class without timings is never said to be without what is unknown', () => {
    const untimed = [
      lessonOf({ id: 'unknown', title: 'Unknown', moves: [] }),
      lessonOf({ id: 'known', title: 'Known', moves: [], demands: ['floor'] }),
    ];
    const search = createClassSearch(untimed, movesById);
    const found = (text) => titlesOf([...search(text).scores.keys()]);
    assert.deepEqual(found('20 min legs'), ['Unknown', 'Known']);
    assert.deepEqual(['no jumping', 'low impact'].map(found), [['Known'], ['Known']]);
    assert.deepEqual(['standing', 'no burpees', 'jumping'].map(found), [[], [], []]);
  });
});

describe('recipes', () => {
  test('case, accents and spare spaces don’t matter', () => {
    for (const text of ['jalapeno', ' JALAPEÑO ', 'jalapen\u0303os']) {
      assert.deepEqual(titlesOf(recipesFor(text)), ['Jalapeño Egg Muffins'], text);
    }
  });

  test('“fish” lists the fish dishes', () => {
    assert.deepEqual(titlesOf(recipesFor('fish')).sort(), [
      'Cod Tacos with Lime Slaw',
      'Honey Soy Salmon',
      'Smoked Salmon Toast',
      'Tuna and White Bean Bowl',
    ]);
  });

  const few = [
    servedRecipeOf({ title: 'Pesto Bake', ingredients: [{ name: 'Pesto' }] }),
    servedRecipeOf({ title: 'No-Bake Beet Bars', tags: ['nut-free', 'gluten free'] }),
    servedRecipeOf({ title: 'Walnut Salad', tags: ['gluten free'] }),
    { ...servedRecipeOf({ title: 'Locked Stew' }), ingredients: [] },
  ];
  const found = (text) => titlesOf([...createRecipeSearch(few)(text).scores.keys()]);

  test('only a recipe’s own tag says that an allergen is absent', () => {
    for (const text of [
      'nut free',
      'no peanuts',
      'nut allergy',
      'gluten and nut free',
      'no gluten, nuts',
    ]) {
      assert.deepEqual(found(text), ['No-Bake Beet Bars'], text);
    }
    assert.deepEqual(found('nuts'), ['Walnut Salad']);
    assert.deepEqual(found('no eggs'), []);
  });

  test('another food is ruled out only where the ingredients are known', () => {
    assert.deepEqual(found('without yogurt'), ['Pesto Bake']);
    assert.deepEqual(found('no bake'), ['No-Bake Beet Bars']);
  });

  test('a real food is never taken for a typo of another', () => {
    assert.deepEqual(found('beef'), []);
  });
});
