import { button, see } from '../support/page.js';
import { signUpWithStory } from '../support/storiedMembers.js';

export async function tour(app, visit) {
  for (const story of ['beginner', 'interrupted', 'expecting']) {
    const member = await signUpWithStory(app, story);
    const page = await app.open({ member, path: `/workouts/${member.lastLogId}/recap` });
    await see(page, /^You did /);
    await visit(page, `${story}-recap`);

    await page.goto('/app/progress');
    const best = button(page, / (kg|lb) × \d+ · /).first();
    await best.scrollIntoViewIfNeeded();
    await visit(page, `${story}-bests`);
    await best.click();
    await see(page, 'Next time');
    await visit(page, `${story}-exercise`);
  }
}
