import { addDays, localDay } from '@fourte/rules/basics/days';
import { button, byRole, fill, see } from '../support/page.js';

const daysAgo = (count) => addDays(localDay(Date.now()), -count);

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
  await answer('days', 'radio', '5 days', '20 min');
  await answer('go-easy', 'checkbox', /^Back/, /^Pelvic floor/);
  await see(page, 'None of these');
  await visit(page, 'life-stage');
  await answer('pregnant', 'radio', /^Pregnant/);
  await see(page, /minutes in all/);
  await visit(page, 'week');

  await button(page, 'Looks good').click();
  await button(page, 'Close').click();
  await see(page, 'Picked for you');
  await visit(page, 'first-today');

  await page.goto('/app/settings/training');
  await see(page, 'Training days');
  await visit(page, 'training-profile');
  await button(page, 'Change life stage').click();
  await byRole(page, 'radio', /^After a birth/).click();
  await fill(page, { 'Day of the birth': daysAgo(100) });
  await visit(page, 'edit-life-stage');
  await button(page, 'Save').click();
  await see(page, 'Get stronger · Now');
  await visit(page, 'staged-return');

  await page.goto('/app/');
  await Promise.all([see(button(page, 'Take the check')), see(page, 'Fits you')]);
  await visit(page, 'check-in');
  await button(page, 'Take the check').click();
  await byRole(page, 'checkbox', 'Leaking').click();
  await visit(page, 'symptom-check');
  await button(page, 'Keep going easy').click();

  await button(page, /^Equipment/).click();
  await button(page, 'Adjustable').click();
  await fill(page, { 'From, in kg': '2', 'To, in kg': '24', 'Step, in kg': '2' });
  await visit(page, 'adjustable');
  await button(page, 'Add weights').click();
  await see(button(page, 'Clear all'));
  await visit(page, 'edit-equipment');
}
