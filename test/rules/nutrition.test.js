import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  goalFirst,
  hasMealsAround,
  mealsOfWeek,
  tagsOf,
  withTags,
} from '@fourte/rules/nutrition/nutrition';
import fc from 'fast-check';
import { sampleNutrition } from '../../dev/samples/nutrition.js';
import { importPhoneCode } from '../support/appCode.js';
import { mealPlanOf, recipeOf } from '../support/nutrition.js';

const { createRecipeSearch } = await importPhoneCode('src/features/nutrition/utils/recipeSearch');

const idsOf = (items) => items.map(({ id }) => id);

const RECIPES = [
  recipeOf({ id: 'muffins', title: 'Jalapeño Egg Muffins', tags: ['breakfast', 'quick'] }),
  recipeOf({ id: 'salmon', title: 'Honey Salmon', tags: ['dinner'], goals: ['tone'] }),
  recipeOf({ id: 'beef', title: 'Beef Stir-Fry', tags: ['dinner', 'quick'], ingredients: [] }),
  recipeOf({ id: 'beet', title: 'Beet Yogurt Dip', tags: ['quick'], goals: ['tone'] }),
];

test('what suits her goal comes first', () => {
  assert.deepEqual(idsOf(goalFirst(RECIPES, 'tone')), ['salmon', 'beet', 'muffins', 'beef']);
});

test('every tag is offered once, and each narrows the list', () => {
  assert.deepEqual(tagsOf(RECIPES), ['breakfast', 'dinner', 'quick']);
  assert.deepEqual(idsOf(withTags(RECIPES, ['dinner', 'quick'])), ['beef']);
});

describe('recipe search', () => {
  const search = createRecipeSearch(RECIPES);
  const found = (text) => idsOf(search(text));

  test('ignores case, accents and spare spaces', () => {
    for (const text of ['jalapeno', ' JALAPEÑO ', 'jalapen\u0303o', 'Égg']) {
      assert.deepEqual(found(text), ['muffins'], text);
    }
  });

  test('forgives a typo, a plural and an unfinished word', () => {
    assert.deepEqual(['samon', 'eggs', 'sti'].map(found), [['salmon'], ['muffins'], ['beef']]);
  });

  test('leaves out the look-alikes of a word that exists', () => {
    assert.deepEqual(found('beef'), ['beef']);
  });

  test('needs every word, in any order', () => {
    assert.deepEqual(found('salmon with honey, dinner'), ['salmon']);
    assert.deepEqual(found('salmon breakfast'), []);
  });

  test('puts titles before ingredients, and otherwise keeps the order', () => {
    assert.deepEqual(found('yogurt'), ['beet', 'muffins', 'salmon']);
    assert.deepEqual(found('  '), idsOf(RECIPES));
  });

  test('keeps a recipe in the results at every letter of its title', () => {
    const { recipes } = sampleNutrition(0);
    const searchSamples = createRecipeSearch(recipes);
    const property = fc.property(fc.constantFrom(...recipes), fc.nat(30), (recipe, letters) =>
      searchSamples(recipe.title.slice(0, letters)).includes(recipe),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('the meal plan', () => {
  const january = mealPlanOf({ '2026-01-26': ['muffins', 'beef'], '2026-01-31': ['salmon'] });
  const february = mealPlanOf({ '2026-02-01': ['beet'], '2026-02-02': ['beef'] });

  function weekOfJanuary28(plans) {
    const { days, hasLocks } = mealsOfWeek(plans, RECIPES, '2026-01-28');
    return { hasLocks, days: days.map(({ date, meals }) => `${date} ${idsOf(meals)}`) };
  }

  test('joins two months in one week', () => {
    assert.deepEqual(weekOfJanuary28([february, january]), {
      hasLocks: false,
      days: ['2026-01-26 muffins,beef', '2026-01-31 salmon', '2026-02-01 beet'],
    });
  });

  test('shows only Monday once it is locked, though the device has every day', () => {
    assert.deepEqual(weekOfJanuary28([{ ...january, locked: true }]), {
      hasLocks: true,
      days: ['2026-01-26 muffins,beef'],
    });
  });

  test('counts a locked recipe in an open plan, whose ingredients she couldn’t shop for', () => {
    const recipes = [recipeOf({ id: 'beef', locked: true })];
    assert.equal(mealsOfWeek([february], recipes, '2026-02-02').hasLocks, true);
  });

  test('pages only toward weeks with meals', () => {
    const around = (day) => hasMealsAround([january, february], day);
    assert.deepEqual(around('2026-01-28'), { hasEarlier: false, hasLater: true });
    assert.deepEqual(around('2026-02-08'), { hasEarlier: true, hasLater: false });
  });
});
