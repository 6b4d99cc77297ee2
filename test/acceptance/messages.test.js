import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startApp } from '../support/app.js';
import { readAllPages, say, startPair } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo, words } from '../support/page.js';
import { freeAddress } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

const app = await startApp({ samples: false });
afterEach(app.closePages);
after(app.close);

async function send(page, text) {
  await fill(page, { Message: text });
  await button(page, 'Send').click();
}

test('check 9: two members on different server processes talk, until one blocks the other', async (t) => {
  const second = await startServerProcess(
    { ...app.environment, ...(await freeAddress()) },
    { withWebApp: true },
  );
  t.after(second.stop);
  const [ana, bea] = await Promise.all(
    ['Ana', 'Bea'].map((displayName) => app.signUp({ displayName, subscribed: true })),
  );
  const anas = await app.open({ member: ana, path: `/members/${bea.id}` });
  const beas = await app.open({ member: bea, path: '/community', baseURL: second.url });

  await button(anas, 'Message').click();
  await send(anas, 'Barre at <b>six</b>?');
  await button(beas, 'Messages, 1 unread').click();
  await button(beas, /^Ana/).click();
  await see(beas, 'Barre at <b>six</b>?');
  await eventually(async () => assert.equal((await bea.ask('GET /conversations')).unreadCount, 0));
  await send(beas, 'No, thank you');
  await see(anas, 'No, thank you');

  await button(beas, 'View profile').click();
  await button(beas, 'Block').click();
  await button(beas, 'Block member').click();
  await see(button(beas, 'Unblock'));
  await send(anas, 'Seven, then?');
  await see(anas, "Can't message this member");

  await beas.goto('/app/settings/blocked');
  await button(beas, 'Unblock Ana').click();
  await see(beas, 'You haven’t blocked anyone');
  await button(anas, 'Retry').click();
  await beas.goto('/app/messages');
  await see(beas, 'Seven, then?');
});

test('a send with no acknowledgement shows Retry, outlasts a restart, and arrives once', async () => {
  const { ana, bea, conversationId } = await startPair(app);
  const page = await app.open({ member: ana, size: 'desktop' });
  let isLosingSends = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (!isLosingSends || !frame.includes('message:send')) server.send(frame);
    });
  });
  await page.clock.install();
  await page.goto(`/app/messages/${conversationId}`);

  await send(page, 'Lost on the way');
  await see(page, 'Sending…');
  await page.clock.fastForward(5000);
  await see(page, 'Not sent');

  isLosingSends = false;
  await page.reload();
  await button(page, 'Retry').click();
  await fill(page, { Message: 'By keyboard' });
  await page.keyboard.press('Enter');
  await see(page, 'You: By keyboard');
  const stored = await readAllPages(bea, `/conversations/${conversationId}/messages`);
  assert.deepEqual(
    stored.map(({ text }) => text),
    ['By keyboard', 'Lost on the way'],
  );
  assert.equal(await words(page, 'Lost on the way').count(), 1);
});

test('offline, a thread keeps its messages and her draft; back online it catches up and pages', async () => {
  const { ana, bea, conversationId } = await startPair(app);
  const history = Array.from({ length: 55 }, (_, index) => `Rep ${index + 1}.`);
  await say(app.url, bea, conversationId, ...history);
  const page = await app.open({ member: ana, path: `/messages/${conversationId}` });
  await see(page, 'Rep 55.');
  await fill(page, { Message: 'From the tunnel' });

  await page.context().setOffline(true);
  await Promise.all([see(page, 'Offline'), see(page, 'Rep 55.')]);
  assert.equal(await button(page, 'Send').isDisabled(), true);
  await say(app.url, bea, conversationId, 'While you were away');

  await page.context().setOffline(false);
  await words(page, 'While you were away').hover();
  assert.equal(await field(page, 'Message').inputValue(), 'From the tunnel');
  await eventually(async () => {
    await page.mouse.wheel(0, -1000);
    assert.equal(await words(page, 'Rep 1.').count(), 1);
  });
});

test('unread and failed messages show on the tab and the rail, and go with the other member’s account', async () => {
  const { ana, bea, conversationId } = await startPair(app);
  const [phone, desktop] = [
    await app.open({ member: ana }),
    await app.open({ member: ana, size: 'desktop' }),
  ];
  const badgeOn = (page, tab, meaning) => byRole(byRole(page, 'tab', tab), 'img', meaning);
  await say(app.url, bea, conversationId, 'Hello');
  await see(badgeOn(phone, 'Community', '1 unread'));
  await see(badgeOn(desktop, 'Messages', '1 unread'));

  await bea.ask('POST /blocks', { memberId: ana.id });
  await desktop.goto(`/app/messages/${conversationId}`);
  await send(desktop, 'Still there?');
  await see(desktop, 'Your message wasn’t sent');
  await byRole(desktop, 'tab', 'Community').click();
  await see(badgeOn(desktop, 'Messages', 'a message wasn’t sent'));

  await bea.ask('DELETE /account');
  await seeNo(badgeOn(desktop, 'Messages', /./));
  await seeNo(desktop, 'Recent messages');
  await seeNo(badgeOn(phone, 'Community', /./));
});
