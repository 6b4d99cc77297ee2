import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { benefitsOf } from '@fourte/rules/plans/benefits';
import { classOf, moveOf } from '../support/content.js';
import { eventually } from '../support/eventually.js';
import { mealPlanOf, recipeOf } from '../support/nutrition.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

const readShowcase = async () => (await fetch(`${server.url}/showcase`)).json();
const promisesOf = ({ published }) => benefitsOf(published).map(({ title }) => title);

test('an empty server promises only the community', async () => {
  const showcase = await readShowcase();
  assert.deepEqual([showcase.lesson, showcase.instructor], [null, null]);
  assert.deepEqual(promisesOf(showcase), ['The community']);
});

test('anyone sees a released class and the instructor, and nothing that is still to come or long past', async () => {
  const publishedAt = '2099-01-01T00:00:00Z';
  await server.publish({ instructor: [{ name: 'A. Typo' }] });
  await server.publish({
    instructor: [{ name: 'Ada Reed' }],
    moves: [moveOf()],
    classes: [classOf(), classOf({ id: 'secret', title: 'Secret', publishedAt })],
    recipes: [recipeOf(), recipeOf({ id: 'secret', publishedAt })],
    mealPlans: [mealPlanOf({ '2020-01-06': ['yogurt-bowl'] })],
  });
  await eventually(async () => {
    const showcase = await readShowcase();
    assert.deepEqual(showcase.instructor, { name: 'Ada Reed', about: null, photoUrl: null });
    assert.equal(showcase.lesson.title, 'Squat School');
    assert.doesNotMatch(JSON.stringify(showcase), /secret|video/i);
    assert.deepEqual(promisesOf(showcase), ['1 class', '1 recipe', 'Downloads and community']);
  });
});

test('the class shown is the newest that suits any newcomer', async () => {
  const lessons = [
    ['older', { level: 'beginner' }],
    ['open', { level: 'advanced', allLevels: true }],
    ['tagged', { level: 'beginner', tags: ['pregnancy'] }],
    ['hard', { level: 'advanced' }],
  ];
  await server.publish({
    classes: lessons.map(([id, fields], order) =>
      classOf({
        id,
        title: id,
        publishedAt: new Date(Date.now() - 60_000 + order * 1000).toISOString(),
        ...fields,
      }),
    ),
  });
  assert.equal((await readShowcase()).lesson.title, 'open');
});
