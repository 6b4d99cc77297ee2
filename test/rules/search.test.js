import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClassSearch } from '@fourte/rules/search/classSearch';
import { createRecipeSearch } from '@fourte/rules/search/recipeSearch';
import { byScore } from '@fourte/rules/search/search';
import fc from 'fast-check';
import { lessonOf, viewOfSamples } from '../support/catalogView.js';
import { sampleRecipes, servedRecipeOf } from '../support/nutrition.js';
import {
  CLASS_QUERIES,
  NOTHING,
  RECIPE_QUERIES,
  WORDY_CLASS_QUERIES,
  WORDY_RECIPE_QUERIES,
} from '../support/searchQueries.js';

const { classes, movesById, programs, blocks } = viewOfSamples(Date.parse('2027-01-09T12:00:00Z'));
const recipes = sampleRecipes();

const searchClasses = createClassSearch(classes, movesById, programs);
const searchRecipes = createRecipeSearch(recipes);
const classesFor = (text) => byScore(classes, searchClasses(text).scores);
const recipesFor = (text) => byScore(recipes, searchRecipes(text).scores);
const titlesOf = (items) => items.map(({ title }) => title);

function checkAnswers(t, classQueries, recipeQueries, leastRight) {
  const answers = [
    ...classQueries.map((query) => [classesFor(query[0]), ...query]),
    ...recipeQueries.map((query) => [recipesFor(query[0]), ...query]),
  ];
  const missed = answers
    .filter(([[first], , isRight]) => (isRight === NOTHING ? first : !first || !isRight(first)))
    .map(([[first], typed]) => `${typed}: ${first?.title}`);
  const right = answers.length - missed.length;
  t.diagnostic(`${right} of ${answers.length} right. ${missed.join('; ')}`);
  assert.ok(right >= leastRight, missed.join('\n'));
  for (const [found, typed, , contradicts = () => false] of answers) {
    assert.deepEqual(titlesOf(found.filter(contradicts)), [], typed);
  }
}

test('of a hundred things that members type, at least 95 start right, and none lists a contradiction', (t) =>
  checkAnswers(t, CLASS_QUERIES, RECIPE_QUERIES, 95));

describe('when nothing matches every word', () => {
  test('of sixty wordy searches, at least 54 start right', (t) =>
    checkAnswers(t, WORDY_CLASS_QUERIES, WORDY_RECIPE_QUERIES, 54));

  test('it goes by the other words, and says which', () => {
    for (const [search, typed, searchedFor] of [
      [searchClasses, 'easy workout for a lazy Monday', 'easy workout'],
      [searchClasses, 'zumba cardio, no jumping', 'cardio no jumping'],
      [searchClasses, 'killer pilaties', 'pilates'],
      [searchRecipes, 'bacon and eggs', 'eggs'],
      [searchRecipes, 'nut free lunchbox snack', 'nut free snack'],
    ]) {
      assert.equal(search(typed).searchedFor, searchedFor);
      assert.deepEqual([...search(typed).scores.keys()], [...search(searchedFor).scores.keys()]);
    }
    assert.deepEqual(['bacon', 'smoky bacon', 'tuna melt'].flatMap(recipesFor), []);
  });

  test('a restriction, allergy, diet, health word or unknown word is never left out', () => {
    const [forClasses, forRecipes] = [
      `yoga for sciatica, hernia core, pilates after hip replacement, seated cardio, lupus yoga,
        hiit with vertigo, no zumba cardio, runner friendly barre, broken arm workout`,
      `keto dinner, halal chicken, gout lunch, low salt pancakes, less bacon pancakes, lyme pancakes,
        liver dinner, diabetic snack, vegan soy free dinner, egg free pancakes for a baby, no msg dinner`,
    ].map((list) => list.split(','));
    assert.deepEqual(
      forClasses.filter((text) => classesFor(text).length > 0),
      [],
    );
    assert.deepEqual(
      forRecipes.filter((text) => recipesFor(text).length > 0),
      [],
    );
  });

  test('no other words bring back what a restriction rules out', () => {
    for (const [find, restrictions, others] of [
      [
        classesFor,
        ['no jumping', 'pregnant', 'bad knees', 'no equipment', 'beginner', 'without squats'],
        'killer, hiit, zumba, legs, sunday, barre, kettlebell, for, fun, yoga',
      ],
      [
        recipesFor,
        ['nut free', 'vegan', 'no eggs', 'gluten allergy', 'pregnant', 'under 400 calories'],
        'bacon, crispy, salmon, dinner, pancakes, walnut, with, cheap, snack',
      ],
    ]) {
      const words = fc.shuffledSubarray(others.split(', '), { maxLength: 3 });
      const property = fc.property(
        words,
        fc.constantFrom(...restrictions),
        words,
        (before, restriction, after) => {
          const allowed = find(restriction);
          return find([...before, restriction, ...after].join(' ')).every((item) =>
            allowed.includes(item),
          );
        },
      );
      fc.assert(property, { seed: 3, numRuns: 300 });
    }
  });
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

  test('core classes lead a search for abs, ahead of others with some core work', () => {
    for (const typed of ['abs', 'quick abs please', 'killer abs for summer']) {
      const scoresOf = (pattern) =>
        [...searchClasses(typed).scores].flatMap(([{ title }, score]) =>
          pattern.test(title) ? score : [],
        );
      const [core] = scoresOf(/^Abs After Work$/);
      assert.ok(core > Math.max(...scoresOf(/Upper Body|Push-Up|Ringside/)), typed);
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
      'peanut allergic',
      'allergic to nuts',
      'I’m allergic to nuts and gluten',
      'allergy to nuts',
      'allergies: nuts',
      'bars, allergies: nuts',
      'intolerant to nuts',
      'free of nuts',
      'bars free from nuts',
      'nut allergic to',
      'nut free from scratch',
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

  test('a food that she wants is told from the one that she is allergic to', () => {
    const titlesFor = (text) => titlesOf([...searchRecipes(text).scores.keys()]);
    const wanted = titlesFor('eggs without spinach');
    assert.ok(wanted.length > 0 && wanted.length < titlesFor('eggs').length);
    assert.deepEqual(titlesFor('eggs, allergic to spinach'), wanted);
  });

  test('a plural is no typo', () => {
    const search = createRecipeSearch(
      ['Smoothie', 'Cookie', 'Brownie', 'Chili', 'Quiche'].map((title) =>
        servedRecipeOf({ title }),
      ),
    );
    for (const [text, count] of Object.entries({
      smoothies: 1,
      cookies: 1,
      brownies: 1,
      chilies: 1,
      quiches: 1,
      'under 400 calories': 5,
    })) {
      const { scores, ...told } = search(text);
      assert.equal(scores.size, count, text);
      assert.deepEqual(Object.values(told).filter(Boolean), [], text);
    }
  });

  test('a real food is never taken for a typo of another', () => {
    assert.deepEqual(found('beef'), []);
  });
});
