import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { setHidden } from '@fourte/server/features/community/moderation';
import { listReports } from '@fourte/server/features/community/reports';
import { startApp } from '../support/app.js';
import { awkwardTexts } from '../support/awkwardTexts.js';
import { eventually } from '../support/eventually.js';
import { button, byRole, field, fill, see, seeNo, words } from '../support/page.js';
import { pictureOf, uploadPhoto } from '../support/photos.js';

const app = await startApp({ samples: false });
afterEach(app.closePages);
after(app.close);

const subscriber = (displayName) => app.signUp({ displayName, subscribed: true });
const postWith = (page, hasText) => page.getByRole('article').filter({ hasText });

async function choosePhoto(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a photo').click(),
  ]);
  await chooser.setFiles({ name: 'mat.png', mimeType: 'image/png', buffer });
}

test('she posts with a photo, once although the reply is lost and she rewords it, then comments and deletes', async () => {
  const ana = await subscriber('Ana');
  const page = await app.open({ member: ana, path: '/community' });
  const [markup] = awkwardTexts(1);

  await button(page, 'Write a post').click();
  await fill(page, { 'Your post': '💪'.repeat(2001) });
  await button(page, 'Post').click();
  await see(page, 'Use at most 2,000 characters.');
  await fill(page, { 'Your post': 'A first try' });
  await choosePhoto(page, Buffer.from('a shopping list'));
  await see(page, 'Choose a JPEG, PNG or WebP.');
  await choosePhoto(page, await pictureOf().png().toBuffer());
  await see(byRole(page, 'img', 'Your photo'));

  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await see(page, 'We can’t reach Fourte.');
  await fill(page, { 'Your post': markup });
  await button(page, 'Post').click();
  await see(byRole(postWith(page, markup), 'img', 'Photo from Ana'));
  assert.equal((await ana.ask('GET /posts')).items.length, 1);

  await button(page, '0 comments').click();
  await fill(page, { 'Add a comment': 'Day 2 tomorrow' });
  await button(page, 'Send').click();
  await see(button(page, 'Delete comment'));
  await button(page, 'Back').click();
  await button(page, '1 comment').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await see(page, 'No posts yet');
});

test('a member with no plan likes, reports and scrolls on, and a hidden post leaves her feed', async () => {
  const bea = await subscriber('Bea');
  for (let day = 1; day <= 21; day += 1) await bea.ask('POST /posts', { text: `Day ${day} done` });
  const { id } = await bea.ask('POST /posts', { text: 'Buy my tea' });
  const page = await app.open({ member: await app.signUp(), path: '/community' });
  const post = postWith(page, 'Buy my tea');
  await see(page, 'Posting comes with a plan.');

  await byRole(post, 'checkbox', 'Like, 0 likes').click({ clickCount: 3 });
  await see(byRole(post, 'checkbox', 'Like, 1 like'));
  await button(post, 'Report post').click();
  await byRole(page, 'radio', 'Spam or selling').click();
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  assert.equal((await listReports(app.context))[0].postId, id);
  await eventually(async () => assert.equal((await bea.ask(`GET /posts/${id}`)).likeCount, 1));

  await setHidden(app.context, id, true);
  await button(post, '0 comments').click();
  await see(page, 'This post is gone');
  await button(page, 'Back').click();
  await postWith(page, 'Day 21 done').hover();
  await seeNo(post);
  await eventually(async () => {
    await page.mouse.wheel(0, 1500);
    assert.equal(await postWith(page, 'Day 1 done').count(), 1);
  });
});

test('offline, the feed shows what it had, with posting off and her draft kept', async () => {
  const ana = await subscriber('Ana');
  await ana.ask('POST /posts', { text: 'Seen before' });
  const page = await app.open({ member: ana, path: '/community' });
  await see(page, 'Seen before');
  await button(page, 'Write a post').click();
  await page.context().setOffline(true);
  await fill(page, { 'Your post': 'From the train' });
  assert.equal(await button(page, 'Post').isDisabled(), true);
  await button(page, 'Close').click();
  await Promise.all([see(page, 'Offline'), see(page, 'Seen before')]);

  await page.context().setOffline(false);
  await page.reload();
  await button(page, 'Finish your post').click();
  assert.equal(await field(page, 'Your post').inputValue(), 'From the train');
});

test('she adds an avatar and removes it', async () => {
  const ana = await app.signUp();
  const page = await app.open({ member: ana, path: '/settings/profile' });
  await choosePhoto(page, await pictureOf().png().toBuffer());
  await see(button(page, 'Remove photo'));
  assert.equal((await fetch((await ana.ask('GET /profile')).avatarUrl)).status, 200);
  await button(page, 'Remove photo').click();
  await see(button(page, 'Add a photo'));
  assert.equal((await ana.ask('GET /profile')).avatarUrl, null);
});

test('she reports and deletes a comment on her post, and abuse is held back with her text kept', async () => {
  const [ana, bea] = await Promise.all(['Ana', 'Bea'].map(subscriber));
  const { id } = await ana.ask('POST /posts', { text: 'Week one done\nשלום' });
  await bea.ask(`POST /posts/${id}/comments`, { text: 'Buy my tea' });
  const page = await app.open({ member: ana, path: `/posts/${id}` });
  const lineStarts = await words(page, 'Week one done').evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].filter(({ width }) => width > 0).map(({ left }) => left);
  });
  assert.deepEqual(
    lineStarts.map((left) => left > 180),
    [false, true],
  );

  await button(page, 'Report comment').click();
  await byRole(page, 'radio', 'Spam or selling').click();
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await see(page, 'No comments yet');
  assert.equal((await listReports(app.context))[0].text, 'Buy my tea');

  await fill(page, { 'Add a comment': 'What a bitch' });
  await button(page, 'Send').click();
  await see(page, 'Please say it without “bitch”.');
  assert.equal(await field(page, 'Add a comment').inputValue(), 'What a bitch');
});

test('the desktop feed refreshes, drops a post that is gone, and recovers from an unreachable server', async () => {
  const ana = await subscriber('Ana');
  const { id } = await ana.ask('POST /posts', { text: 'Soon gone' });
  const page = await app.open({ member: await app.signUp(), path: '/community', size: 'desktop' });
  await see(page, 'Soon gone');
  await ana.ask(`DELETE /posts/${id}`);
  await byRole(postWith(page, 'Soon gone'), 'checkbox', 'Like, 0 likes').click();
  await seeNo(page, 'Soon gone');

  await page.route('**/posts', (route) => route.abort());
  await button(page, 'Refresh').click();
  await see(page, /^Offline\. You can read/);
  await page.unrouteAll();
  await page.route(/photos\/.*\.jpg/, (route) => route.abort(), { times: 1 });
  await ana.ask('POST /posts', { text: 'My mat', photoUrl: await uploadPhoto(ana) });
  await button(page, 'Refresh').click();
  const photo = byRole(postWith(page, 'My mat'), 'img', 'Photo from Ana');
  await eventually(async () =>
    assert.equal(await photo.evaluate((image) => image.naturalWidth), 60),
  );
  await seeNo(page, /^Offline/);
});

test('a photo that is too heavy to upload is scaled down in the browser', async () => {
  const page = await app.open({ member: await subscriber('Ana'), path: '/community' });
  await button(page, 'Write a post').click();
  await choosePhoto(
    page,
    Buffer.concat([await pictureOf(2000, 1000).png().toBuffer()], 11 * 1024 * 1024),
  );
  const photo = byRole(page, 'img', 'Your photo');
  await eventually(async () =>
    assert.equal(await photo.evaluate((image) => image.naturalWidth), 1600),
  );
});
