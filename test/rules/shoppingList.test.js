import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sumOf } from '@fourte/rules/basics/numbers';
import { aisleOf } from '@fourte/rules/nutrition/foods';
import { addQuantities, formatQuantity } from '@fourte/rules/nutrition/quantities';
import { itemsForMeals, rewrittenRow, rowsOf } from '@fourte/rules/nutrition/shoppingList';
import fc from 'fast-check';
import { recipeOf, sampleRecipes } from '../support/nutrition.js';

const item = (name, qty = '', checked = false) => ({ id: randomUUID(), name, qty, checked });
const linesOf = (items) => rowsOf(items).map(({ name, qty }) => `${name}: ${qty}`);

test('a singular joins its plural, whatever their case and accents', () => {
  const items = [
    item('banana', '1'),
    item('Bananas', '2'),
    item('jalapenos'),
    item('Jalapeños', '2'),
    item('tomato'),
    item('Tomatoes'),
    item('🥦'),
    item('🍫'),
  ];
  assert.deepEqual(linesOf(items), ['Bananas: 3', 'Jalapeños: 2', 'Tomatoes: ', '🍫: ', '🥦: ']);
});

test('what she has checked off stays apart from what she adds afterward', () => {
  assert.deepEqual(linesOf([item('Yogurt', '150 g', true), item('Yogurt', '100 g')]), [
    'Yogurt: 100 g',
    'Yogurt: 150 g',
  ]);
});

test('quantities add up as people type them, and the rest stay as typed', () => {
  for (const [first, second, sum] of [
    ['150g', '100 g', '250 g'],
    ['1,5 kg', '0.7 kg', '2.2 kg'],
    ['1/2 cup', '1/2 cup', '1 cup'],
    ['1 cup', '1 1/2 cup', '2½ cups'],
    ['1½ tbsp', '¼ tbsp', '1¾ tbsp'],
    ['⅓', '2/3', '1'],
    ['1 kg', '100 grams', '1.1 kg'],
    ['1 lb', '3 oz', '19 oz'],
    ['1 tbsp', '3 tsp', '2 tbsp'],
    ['1 big tub', '2 big tubs', '3 big tubs'],
    ['1 + 100 g', '150 g', '1 + 250 g'],
    ['1,000 g', '100 g', '1,000 g + 100 g'],
    ['2-3', '1/0', '2-3 + 1/0'],
    ['1,5 KG', '', '1,5 KG'],
  ]) {
    assert.equal(addQuantities([first, second]), sum);
  }
  assert.deepEqual(linesOf([item('Salt', 'to taste'), item('Salt', 'to taste')]), [
    'Salt: to taste',
  ]);
});

test('a week’s meals are bought in whole batches, for everyone at her table', () => {
  const servesTwo = recipeOf({ servings: 2 });
  const boughtFor = (meals, cooksFor) =>
    itemsForMeals(Array(meals).fill(servesTwo), { cooksFor, units: 'metric' })[0].qty;
  assert.deepEqual(
    [1, 2, 3].map((meals) => boughtFor(meals, 1)),
    ['150 g', '150 g', '300 g'],
  );
  assert.deepEqual(
    [1, 2].map((meals) => boughtFor(meals, 3)),
    ['225 g', '450 g'],
  );
});

test('a rewritten row keeps what another device added meanwhile', () => {
  const items = [item('Eggs', '6'), item('egg', '1')];
  const { kept, droppedIds } = rewrittenRow(rowsOf(items)[0], { name: 'Eggs', qty: '12' });
  assert.deepEqual([kept.id, ...droppedIds], items.map(({ id }) => id).sort());
  assert.deepEqual(linesOf([kept, item('Eggs', '3')]), ['Eggs: 15']);
});

test('each thing is in the aisle of what it is, and every sample ingredient has one', () => {
  const aisles = {
    'Bell peppers': 'produce',
    'Black pepper': 'spices',
    'Green beans': 'produce',
    'Canned tuna': 'pantry',
    'Chicken broth': 'pantry',
    'Chicken thighs': 'meat',
    'Peanut butter': 'pantry',
    'Butter, for the bread': 'chilled',
    'Frozen berries': 'frozen',
    Toothpaste: 'other',
    constructor: 'other',
  };
  for (const [name, aisle] of Object.entries(aisles)) assert.equal(aisleOf(name), aisle, name);
  const names = sampleRecipes().flatMap(({ ingredients }) => ingredients.map(({ name }) => name));
  assert.deepEqual(
    names.filter((name) => aisleOf(name) === 'other'),
    [],
  );
});

test('in whatever order additions arrive, each thing is one row with their sum', () => {
  const addition = fc.record({
    name: fc.constantFrom('Oats', 'Milk'),
    qty: fc.integer({ min: 1, max: 4000 }).map((eighths) => eighths / 8),
  });
  const property = fc.property(
    fc.array(addition),
    fc.constantFrom('', 'cup', 'tbsp'),
    (additions, unit) => {
      const items = additions.map(({ name, qty }) => item(name, formatQuantity({ qty, unit })));
      const totals = ['Milk', 'Oats'].flatMap((name) => {
        const qty = sumOf(additions, (one) => (one.name === name ? one.qty : 0));
        return qty > 0 ? `${name}: ${formatQuantity({ qty, unit })}` : [];
      });
      assert.deepEqual(linesOf(items), totals);
      assert.deepEqual(linesOf(items.reverse()), totals);
    },
  );
  fc.assert(property, { seed: 1 });
});
