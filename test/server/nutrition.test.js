import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sampleNutrition } from '../../dev/samples/nutrition.js';
import { eventually } from '../support/eventually.js';
import { mealPlanOf, recipeOf } from '../support/nutrition.js';
import { startServer } from '../support/server.js';

const SAMPLES = sampleNutrition(Date.parse('2026-12-15T12:00:00Z'));

let server;
let subscriber;
let visitor;

before(async () => {
  server = await startServer({ content: SAMPLES });
  subscriber = await server.signUp({ subscribed: true });
  visitor = await server.signUp();
});
after(() => server.close());

test('a subscriber gets every recipe, guide and planned day whole', async () => {
  const paths = { recipes: '/recipes', guides: '/guides', mealPlans: '/meal-plans' };
  for (const [kind, path] of Object.entries(paths)) {
    const items = await subscriber.ask(`GET ${path}`);
    assert.equal(items.length, SAMPLES[kind].length);
    for (const sample of SAMPLES[kind]) {
      const { locked, ingredients, steps, days, sections } = items.find(
        ({ id }) => id === sample.id,
      );
      assert.deepEqual(
        [locked, ingredients, steps, days],
        [undefined, sample.ingredients, sample.steps, sample.days],
      );
      assert.deepEqual(
        sections,
        sample.sections?.map((section) => ({ body: '', points: [], ...section })),
      );
    }
  }
});

test('without a plan, premium recipes keep their figures but not their ingredients or steps', async () => {
  const recipes = await visitor.ask('GET /recipes');
  assert.deepEqual([recipes.length, recipes.filter(({ locked }) => !locked).length], [36, 4]);
  for (const { title, kcal, protein, premium, ingredients, steps } of recipes) {
    assert.ok(protein > 0 && 4 * protein < kcal, title);
    assert.deepEqual([ingredients.length === 0, steps.length === 0], [premium, premium], title);
  }
});

test('a preview still says whom it suits, and its photo is open to all', async () => {
  const recipes = await visitor.ask('GET /recipes');
  const { locked, diets, pregnancyCautions, photoUrl } = recipes.find(
    ({ id }) => id === 'smoked-salmon-toast',
  );
  assert.deepEqual(
    [locked, diets, pregnancyCautions],
    [true, ['anything', 'pescatarian'], ['cold-smoked or raw fish']],
  );
  assert.equal((await fetch(photoUrl)).headers.get('content-type'), 'image/webp');
});

test('without a plan, premium guides keep only their headings', async () => {
  const guides = await visitor.ask('GET /guides');
  assert.deepEqual([guides.length, guides.filter(({ locked }) => !locked).length], [6, 1]);
  for (const { premium, sections } of guides) {
    for (const { heading, body, points } of sections) {
      assert.ok(heading);
      assert.equal(body.length + points.length === 0, premium, heading);
    }
  }
});

test('without a plan, a meal plan keeps only its Mondays', async () => {
  const [december, january] = await visitor.ask('GET /meal-plans');
  assert.deepEqual([december.month, january.month], ['2026-12', '2027-01']);
  assert.deepEqual(
    january.days.filter(({ recipeIds }) => recipeIds.length > 0).map(({ date }) => date),
    ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'],
  );
});

test('recipes lock again when her plan ends, and need an account at all', async () => {
  const member = await server.signUp({ subscribed: true });
  const previews = await visitor.ask('GET /recipes');
  assert.notDeepEqual(await member.ask('GET /recipes'), previews);
  await server.context.entitlements.revoke(member.id);
  assert.deepEqual(await member.ask('GET /recipes'), previews);
  assert.equal((await server.call('GET /recipes')).status, 401);
});

test('a meal plan with a stray date or an unknown recipe is refused', async () => {
  const publish = (recipeIdsByDate) => server.publish({ mealPlans: [mealPlanOf(recipeIdsByDate)] });
  await assert.rejects(
    publish({ '2027-03-31': ['red-lentil-soup'], '2027-04-01': ['red-lentil-soup'] }),
    /This date isn’t in 2027-03/,
  );
  await assert.rejects(publish({ '2027-03-01': ['stone-soup'] }), /stone-soup/);
});

test('a newly published recipe is served without a restart', async () => {
  await server.publish({ recipes: [recipeOf({ tags: [' Quick ', 'quick'] })] });
  await eventually(async () => {
    const recipes = await subscriber.ask('GET /recipes');
    assert.deepEqual(recipes.find(({ id }) => id === 'yogurt-bowl')?.tags, ['quick']);
  });
});

test('a recipe comes out at its publishedAt', async () => {
  const publishedAt = new Date(Date.now() + 5 * 60_000).toISOString();
  const ingredients = [{ name: 'Salt', unit: 'to taste' }];
  await server.publish({
    recipes: [recipeOf({ id: 'soon', protein: 21.5, ingredients, publishedAt })],
  });
  const findIt = async () => (await subscriber.ask('GET /recipes')).find(({ id }) => id === 'soon');
  assert.equal(await findIt(), undefined);
  server.shiftClock(5 * 60_000);
  await eventually(async () => assert.equal((await findIt())?.protein, 21.5));
});
