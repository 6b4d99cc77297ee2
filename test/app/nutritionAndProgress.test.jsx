import { screen } from '@testing-library/react-native';
import { servedRecipeOf } from '../support/nutrition';
import { anyPasswordServer } from './support/anyPasswordServer';
import { fill, openApp, tap } from './support/openApp';

test('a recipe that she searched for goes on her list, and merges with what she types', async () => {
  const recipes = [servedRecipeOf({ title: 'Açaí Bowl' })];
  const replies = { 'GET /recipes': recipes, 'GET /guides': [], 'GET /meal-plans': [] };
  await openApp({ path: '/nutrition', send: anyPasswordServer({ replies }) });
  await fill({ 'Search recipes': 'acai' });
  await tap(/^Açaí Bowl/);
  await tap('Add to shopping list');
  await tap('View list');
  await fill({ Item: 'yogurt', Quantity: '100 g' });
  await tap('Add item');
  expect(await screen.findByRole('checkbox', { name: 'Yogurt, 250 g' })).not.toBeChecked();
});

test('a measurement typed with a decimal comma is charted', async () => {
  await openApp({ path: '/progress' });
  await tap('Add measurement');
  await fill({ 'Weight (kg)': '64,2' });
  await tap('Save measurement');
  expect(await screen.findByLabelText(/^Weight: 64\.2 kg on/)).toBeVisible();
});
