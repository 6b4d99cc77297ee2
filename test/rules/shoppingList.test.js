import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sumOf } from '@fourte/rules/basics/numbers';
import { addQuantities, formatQuantity } from '@fourte/rules/nutrition/quantities';
import { addToList, itemsForMeals } from '@fourte/rules/nutrition/shoppingList';
import fc from 'fast-check';
import { recipeOf } from '../support/nutrition.js';

const yogurt = (qty, more) => ({ name: 'Yogurt', qty, checked: false, ...more });
const added = (items, additions) => addToList(items, additions, randomUUID);
const quantities = (items) => items.map(({ qty }) => qty);

test('yogurt 1, 150 g and 100 g make 1 and 250 g', () => {
  const items = added([], [yogurt('1'), yogurt('150 g'), yogurt('100 g')]);
  assert.deepEqual(quantities(items), ['1', '250 g']);
});

test('a typed quantity stays as typed', () => {
  const typed = ['1,5 KG', '2 big tubs', '1/2 cup', '2-3', 'a little', '1,000 g', '100 g', ''];
  const additions = typed.map((qty) => yogurt(qty));
  assert.deepEqual(quantities(added([], additions)), typed);
});

test('an addition joins the item that she has, whatever its case and accents', () => {
  const had = { id: 'had', name: 'Jalapeños', qty: '2', checked: false };
  assert.deepEqual(added([had], [{ name: 'jalapenos', qty: '1' }]), [{ ...had, qty: '3' }]);
});

test('a checked item is left alone', () => {
  const [item] = added([yogurt('150 g', { id: 'bought', checked: true })], [yogurt('100 g')]);
  assert.notEqual(item.id, 'bought');
  assert.deepEqual([item.qty, item.checked], ['100 g', false]);
});

test('quantities add up only as plain amounts of one unit', () => {
  for (const [first, second, sum] of [
    ['150g', '100 G', '250 g'],
    ['1,5 kg', '0.7 kg', '2.2 kg'],
    ['1 cup', '2 cups', '3 cups'],
    ['1½ tbsp', '¼ tbsp', '1¾ tbsp'],
    ['⅓', '⅔', '1'],
    ['1 kg', '100 g', null],
    ['1,000 g', '100 g', null],
    ['1 1/2', '1', null],
    ['some', 'some', null],
  ]) {
    assert.equal(addQuantities(first, second), sum, `${first} + ${second}`);
  }
});

test('a week’s meals are bought in whole batches', () => {
  const servesTwo = recipeOf({ servings: 2 });
  const boughtFor = (meals) => quantities(itemsForMeals(Array(meals).fill(servesTwo)));
  assert.deepEqual([1, 2, 3].flatMap(boughtFor), ['150 g', '150 g', '300 g']);
});

test('however additions are split up, each name and unit ends as one item with their sum', () => {
  const ingredient = fc.record({
    name: fc.constantFrom('Oats', 'Milk'),
    qty: fc.integer({ min: 1, max: 4000 }).map((eighths) => eighths / 8),
    unit: fc.constantFrom('', 'g', 'tbsp'),
  });
  const line = ({ name, qty }) => `${name} ${qty}`;
  const written = (one) => ({ name: one.name, qty: formatQuantity(one) });

  const property = fc.property(fc.array(fc.array(ingredient)), (batches) => {
    const list = new Map();
    for (const batch of batches) {
      for (const item of added([...list.values()], batch.map(written))) list.set(item.id, item);
    }
    const all = batches.flat();
    const totals = all.map(({ name, unit }) => {
      const alike = all.filter((other) => other.name === name && other.unit === unit);
      return line(written({ name, unit, qty: sumOf(alike, ({ qty }) => qty) }));
    });
    assert.deepEqual([...list.values()].map(line).sort(), [...new Set(totals)].sort());
  });
  fc.assert(property, { seed: 1 });
});
