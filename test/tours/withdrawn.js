import { reinstate, withdraw } from '@fourte/server/features/content/withdrawals';
import { downloadClass } from '../support/downloads.js';
import { button, see } from '../support/page.js';
import { storeRecords } from '../support/records.js';

export async function tour(app, visit) {
  const member = await app.signUp({ subscribed: true });
  const program = (await member.ask('GET /programs')).find(({ blockNumber }) => !blockNumber);
  const [classId] = program.days[0].classIds;
  await storeRecords(member, 'savedClass', [{ classId }]);
  const page = await app.open({ member });
  await downloadClass(page, classId);
  await withdraw(app.context, 'classes', classId, 'plank-primer');

  for (const [name, path, words] of [
    ['class', `classes/${classId}`, 'Try Plank Primer'],
    ['saved', 'library?saved=1', 'which you had saved'],
    ['download', 'downloads', 'Taken down by the instructor'],
  ]) {
    await page.goto(`/app/${path}`);
    await see(page, words);
    await visit(page, name);
  }
  await page.goto(`/app/programs/${program.id}`);
  await button(page, /^Day 1\b/).click();
  await see(page, 'and chose this class in its place');
  await visit(page, 'program-day');
  await reinstate(app.context, 'classes', classId);
}
