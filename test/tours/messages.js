import { say } from '../support/chat.js';
import { button, fill, see, seeNo } from '../support/page.js';

export async function tour(app, visit) {
  const [ana, bea, cleo] = await Promise.all(
    ['Ana', 'Bea', 'Cleopatra Featherstonehaugh-Okonkwo'].map((displayName) =>
      app.signUp({ displayName, subscribed: true }),
    ),
  );
  async function writeToAna(sender, ...texts) {
    const { id } = await sender.ask('POST /conversations', { memberId: ana.id });
    await say(app.url, sender, id, ...texts);
  }
  async function send(Message) {
    await fill(page, { Message });
    await button(page, 'Send').click();
  }

  const page = await app.open({ member: ana, path: '/messages' });
  await see(page, 'No messages yet');
  await visit(page, 'empty');

  await writeToAna(cleo, 'Which class would you start with after a month away from the mat?');
  await writeToAna(bea, 'Barre at six?', 'I’ll do it if you do it.');
  await see(page, '2 unread');
  await visit(page, 'list');

  await button(page, /^Bea/).click();
  await send('Deal. I’m moving the coffee table now, so there’s no way back.');
  await see(page, /^Deal/);
  await seeNo(page, 'Sending…');
  await visit(page, 'thread');

  await bea.ask('POST /blocks', { memberId: ana.id });
  await send('Are you there?');
  await see(button(page, 'Retry'));
  await visit(page, 'refused');

  await page.context().setOffline(true);
  await fill(page, { Message: 'This waits here until I’m back online, however long it gets.' });
  await see(page, 'Offline');
  await visit(page, 'offline');
  await page.context().setOffline(false);

  await ana.ask('POST /blocks', { memberId: cleo.id });
  await page.goto('/app/settings/blocked');
  await see(button(page, /^Unblock/));
  await visit(page, 'blocked');
  await button(page, /^Unblock/).click();
  await see(page, 'You haven’t blocked anyone');
  await visit(page, 'none-blocked');
}
