import { button, byRole, see } from '../support/page.js';

export async function tour(app, visit) {
  const page = await app.open({ member: await app.signUp({ answers: null }), locale: 'en-GB' });
  async function answer(state, role, ...names) {
    for (const name of names) await byRole(page, role, name).click();
    await visit(page, state);
    await button(page, 'Continue').click();
  }

  await answer('goal', 'radio', /^Tone/);
  await answer('level', 'radio', /^Beginner/);
  await answer('equipment', 'checkbox', /^Dumbbells/, '3 kg', '6 kg');
  await answer('days', 'radio', '5 days');
  await answer('go-easy', 'checkbox', /^Postpartum/);
  await see(page, /minutes in all/);
  await visit(page, 'week');

  await button(page, 'Looks good').click();
  await button(page, 'Close').click();
  await see(page, 'Picked for you');
  await visit(page, 'first-today');

  await page.goto('/app/settings/training');
  await see(page, 'Training days');
  await visit(page, 'training-profile');
  await button(page, /^Equipment/).click();
  await see(page, 'Which dumbbells?');
  await visit(page, 'edit-equipment');
}
