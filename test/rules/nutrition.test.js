import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { hasMealsAround, mealsOfWeek, recipesOf } from '@fourte/rules/nutrition/mealPlan';
import { mealOf, tagsOf, withTags } from '@fourte/rules/nutrition/nutrition';
import { ingredientsFor, stepsFor } from '@fourte/rules/nutrition/servings';
import { DIETS } from '@fourte/rules/profile/answers';
import { sampleNutrition } from '../../dev/samples/nutrition.js';
import { mealPlanOf, sampleRecipes, servedRecipeOf } from '../support/nutrition.js';

const idsOf = (items) => items.map(({ id }) => id);
const named = (...names) => names.map((name) => ({ name, qty: 1, unit: '' }));

const ANYONE = { diet: 'anything', goEasyOn: [], today: '2026-01-28' };
const PREGNANT = { ...ANYONE, goEasyOn: ['pregnancy'] };

const RECIPES = [
  { id: 'muffins', tags: ['quick', 'breakfast', 'vegetarian'] },
  { id: 'salmon', tags: ['dinner'], ingredients: named('Smoked salmon') },
  { id: 'beef', tags: ['dinner', 'quick'], ingredients: named('Steak', 'Oyster sauce') },
  { id: 'dal', tags: ['lunch', 'vegan'] },
].map(servedRecipeOf);

test('every tag is offered once, meals first, and each narrows the list', () => {
  assert.deepEqual(tagsOf(RECIPES), [
    'breakfast',
    'lunch',
    'dinner',
    'quick',
    'vegan',
    'vegetarian',
  ]);
  assert.deepEqual(idsOf(withTags(RECIPES, ['dinner', 'quick'])), ['beef']);
  assert.deepEqual(idsOf(withTags(RECIPES, ['vegetarian'])), ['muffins', 'dal']);
});

test('a fish dish suits a pescatarian, and only a tag makes a recipe vegetarian', () => {
  assert.deepEqual(
    [...RECIPES, servedRecipeOf()].map(({ diets }) => diets.at(-1)),
    ['vegetarian', 'pescatarian', 'anything', 'vegan', 'anything'],
  );
  const dietOf = (...names) => servedRecipeOf({ ingredients: named(...names) }).diets.at(-1);
  assert.equal(dietOf('Tuna steaks'), 'pescatarian');
  assert.equal(dietOf('Tuna', 'Steak'), 'anything');
  assert.equal(dietOf('Shrimp', 'Hamburger'), 'anything');
});

test('each food to avoid in pregnancy is marked, and its harmless neighbors aren’t', () => {
  const cautionsOf = (name, step = 'Serve.') =>
    servedRecipeOf({ ingredients: named(name), steps: [step] }).pregnancyCautions.join();
  assert.equal(cautionsOf('Cold-smoked trout'), 'cold-smoked or raw fish');
  assert.equal(cautionsOf('Eggs', 'Fry until the yolks are still runny.'), 'runny eggs');
  assert.equal(cautionsOf('PROSCIUTTO'), 'cured meat');
  assert.equal(cautionsOf('Duck pâté'), 'liver');
  assert.equal(cautionsOf('Goat’s cheese'), 'unpasteurized or mold-ripened cheese');
  assert.equal(cautionsOf("Goats' cheese"), 'unpasteurized or mold-ripened cheese');
  assert.equal(cautionsOf('Wild salmon, smoked, in strips'), 'cold-smoked or raw fish');
  assert.equal(cautionsOf('Large eggs (soft-boiled)'), 'runny eggs');
  assert.equal(cautionsOf('Swordfish steaks'), 'fish that is high in mercury');
  assert.equal(servedRecipeOf({ tags: ['not-in-pregnancy'] }).pregnancyCautions.length, 1);
  for (const name of [
    'Hot-smoked salmon',
    'Salmon, hot-smoked',
    'Smoked paprika',
    'Slivered almonds',
    'Feta',
  ]) {
    assert.equal(cautionsOf(name, 'Cook briefly, and add runny honey.'), '', name);
  }
});

test('ingredients scale by servings and follow her units', () => {
  const written = (amounts, servings, units) => {
    const ingredients = amounts.map(([qty, unit, name = 'Oats']) => ({ name, qty, unit }));
    return ingredientsFor({ servings: 2, ingredients }, servings, units)
      .map(({ qty }) => qty)
      .join(', ');
  };
  const metric = [
    [150, 'g'],
    [1.2, 'kg'],
    [250, 'ml'],
    [30, 'ml'],
    [0.5, 'tbsp'],
    [1, ''],
    [null, 'to taste'],
  ];
  assert.equal(written(metric, 2, 'metric'), '150 g, 1.2 kg, 250 ml, 30 ml, ½ tbsp, 1, to taste');
  assert.equal(written(metric, 3, 'metric'), '225 g, 1.8 kg, 375 ml, 45 ml, ¾ tbsp, 1½, to taste');
  assert.equal(written(metric, 2, 'imperial'), '5½ oz, 2¾ lb, 1 cup, 2 tbsp, ½ tbsp, 1, to taste');
  const imperial = [
    [1, 'Pound'],
    [1, 'cup', 'Milk'],
    [1, 'cup', 'Flour'],
  ];
  assert.equal(written(imperial, 4, 'metric'), '905 g, 480 ml, 2 cups');
});

describe('the meal plan', () => {
  const january = mealPlanOf({ '2026-01-26': ['muffins', 'beef'], '2026-01-31': ['salmon'] });
  const february = mealPlanOf({ '2026-02-01': ['dal'], '2026-02-02': ['beef'] });

  const weekWith = (changes) =>
    mealsOfWeek(
      { mealPlans: [january], recipes: RECIPES, profile: ANYONE, ...changes },
      '2026-01-28',
    );
  const menuWith = (changes) =>
    weekWith(changes).days.map(({ meals }) =>
      meals.map(({ recipe }) => recipe?.id ?? 'none').join(' '),
    );

  test('joins two months in one week', () => {
    assert.deepEqual(menuWith({ mealPlans: [february, january] }), [
      'muffins beef',
      'salmon',
      'dal',
    ]);
    assert.equal(weekWith().hasLocks, false);
  });

  test('shows only Monday once it is locked, though the device has every day', () => {
    const locked = { mealPlans: [{ ...january, locked: true }] };
    assert.deepEqual([menuWith(locked), weekWith(locked).hasLocks], [['muffins beef'], true]);
  });

  test('counts a locked recipe in an open plan, whose ingredients she couldn’t shop for', () => {
    assert.equal(
      weekWith({ recipes: [servedRecipeOf({ id: 'beef', locked: true })] }).hasLocks,
      true,
    );
  });

  test('replaces what doesn’t suit her, and leaves a gap sooner than offer it', () => {
    assert.deepEqual(menuWith({ profile: { ...ANYONE, diet: 'pescatarian' } }), [
      'muffins salmon',
      'salmon',
    ]);
    assert.deepEqual(menuWith({ profile: { ...ANYONE, diet: 'vegan' } }), ['none dal', 'dal']);
    assert.deepEqual(menuWith({ profile: PREGNANT }), ['muffins beef', 'beef']);
  });

  test('takes her latest swap, for as long as it suits her', () => {
    const swapTo = (recipeId, updatedAt) => ({ date: '2026-01-26', slot: 1, recipeId, updatedAt });
    const swaps = [swapTo('dal', '2026-01-20'), swapTo('salmon', '2026-01-21')];
    assert.deepEqual(menuWith({ swaps }), ['muffins salmon', 'salmon']);
    assert.deepEqual(menuWith({ swaps, profile: PREGNANT }), ['muffins beef', 'beef']);
  });

  test('pages only toward weeks with meals', () => {
    const around = (day) => hasMealsAround([january, february], day);
    assert.deepEqual(around('2026-01-28'), { hasEarlier: false, hasLater: true });
    assert.deepEqual(around('2026-02-08'), { hasEarlier: true, hasLater: false });
  });

  test('every sample day feeds a woman who trains, on every diet, pregnant or not', () => {
    const recipes = sampleRecipes();
    const NEVER = {
      pescatarian: /chicken|turkey|steak/i,
      vegetarian: /chicken|turkey|steak|tuna|shrimp|salmon|cod/i,
      vegan: /chicken|turkey|steak|tuna|shrimp|salmon|cod|egg|honey|yogurt|cheese|feta|cheddar/i,
    };
    const profiles = Object.keys(DIETS).flatMap((diet) =>
      [ANYONE, PREGNANT].map((one) => ({ ...one, diet })),
    );
    for (let week = 0; week < 30; week += 1) {
      const monday = addDays('2027-01-04', 7 * week);
      const { mealPlans } = sampleNutrition(Date.parse(`${monday}T12:00`));
      for (const profile of profiles) {
        for (const day of mealsOfWeek({ mealPlans, recipes, profile }, monday).days) {
          const meals = recipesOf([day]);
          const kcal = sumOf(meals, (meal) => meal.kcal);
          const foods = meals
            .flatMap(({ ingredients }) => ingredients.map(({ name }) => name))
            .join();
          const where = `${profile.diet} on ${day.date}: ${kcal} kcal of ${idsOf(meals)}`;
          assert.deepEqual(
            [...new Set(meals)].map(mealOf),
            ['breakfast', 'lunch', 'dinner', 'snack', 'snack'],
            where,
          );
          assert.ok(kcal >= 1900 && kcal <= 2500, where);
          assert.ok(sumOf(meals, (meal) => meal.protein) >= 75, where);
          assert.ok(!NEVER[profile.diet]?.test(foods), where);
          assert.ok(profile.goEasyOn.length === 0 || !/smoked salmon/i.test(foods), where);
        }
      }
    }
  });
});

describe('a recipe’s steps', () => {
  const stepOf = (step, servings, units) =>
    stepsFor({ servings: 2, steps: [step] }, servings, units)[0];

  test('give an amount in her units too, as the ingredients do', () => {
    for (const [units, step, shown = step] of [
      [
        'imperial',
        'Add 150g oats and 250 ml of milk.',
        'Add 150g (5½ oz) oats and 250 ml (1 cup) of milk.',
      ],
      ['metric', 'Pour in 1 1/2 cups of milk.', 'Pour in 1 1/2 cups (360 ml) of milk.'],
      ['metric', 'Brown ½ lb beef, or .5 lb.', 'Brown ½ lb (225 g) beef, or .5 lb (225 g).'],
      ['metric', 'Add 1 cup of flour, 150 g oats and 1 and 1/2 cups milk.'],
      ['imperial', 'Add 100-150 g rice, 1,000 g stock and 2 g yeast. Bake at 180°C for 20 min.'],
      ['imperial', 'Add 200 g (7 oz) rice and 4 oz / 110 g peas.'],
      ['metric', 'Add 200 g (7 oz) rice and 4 oz / 110 g peas.'],
    ]) {
      assert.deepEqual(stepOf(step, 2, units), { text: shown, note: null });
    }
  });

  test('say how an amount differs for her servings, but not a time, a heat or a size', () => {
    assert.deepEqual(
      [1, 3].map((servings) => stepOf('Crack 2 eggs.', servings).note),
      [
        'Written for 2 servings. For 1, it’s ½ as much in all.',
        'Written for 2 servings. For 3, it’s 1½ times as much in all.',
      ],
    );
    for (const step of [
      'Oil nine muffin cups.',
      'Add half a cup of water.',
      'Fry ½ onion for 5 min.',
    ]) {
      assert.ok(stepOf(step, 4).note, step);
    }
    for (const step of [
      'Bake at 350°F (180 C) for 20 to 25 minutes.',
      'Cut into 1-inch cubes and rest for a couple of minutes, or 1½ hours.',
      'Spoon half of it into a cup.',
    ]) {
      assert.equal(stepOf(step, 4).note, null, step);
    }
  });
});
