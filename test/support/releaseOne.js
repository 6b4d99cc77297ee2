import { cp, readFile } from 'node:fs/promises';
import { connect } from '@fourte/server/db/connection';
import { appCode, startDevice } from './device.js';

// See test/fixtures/README.md.
const FOLDER = new URL('../fixtures/release-1/', import.meta.url);
const read = (name) => readFile(new URL(name, FOLDER), 'utf8');

const clockShift = Date.parse('2027-01-09T12:00Z') - Date.now();

/** A clock that runs from a few hours after release 1 stored all this. */
export const now = () => Date.now() + clockShift;

export async function restoreServer({ DATABASE_URL, MEDIA_DIR }) {
  const sequelize = await connect(DATABASE_URL);
  await sequelize.query(await read('database.sql')).finally(() => sequelize.close());
  await cp(new URL('media', FOLDER), MEDIA_DIR, { recursive: true });
}

async function fillBrowser({ localStorage: entries, database, files }) {
  Object.assign(localStorage, entries);
  const opening = indexedDB.open(database.name, database.version);
  opening.onupgradeneeded = () => {
    for (const [name, rows] of Object.entries(database.collections)) {
      const collection = opening.result.createObjectStore(name, { keyPath: 'id' });
      for (const row of rows) collection.put(row);
    }
  };
  await new Promise((resolve) => (opening.onsuccess = resolve));
  opening.result.close();

  const root = await navigator.storage.getDirectory();
  for (const { folder, name, base64 } of files) {
    const parent = await root.getDirectoryHandle(folder, { create: true });
    const file = await (await parent.getFileHandle(name, { create: true })).createWritable();
    await file.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
    await file.close();
  }
}

/** A page in her browser as release 1 left it, which hasn't opened the app yet. */
export async function restoreBrowser(app) {
  const { cookies, ...stored } = JSON.parse(await read('browser.json'));
  const page = await app.open({ timezoneId: 'UTC' });
  await page.goto('/health');
  await page.clock.setSystemTime(now());
  await page.context().addCookies(cookies);
  await page.evaluate(fillBrowser, stored);
  return page;
}

/** Her phone as release 1 left it, with the app launched. */
export async function restorePhone(url) {
  const phone = await startDevice(url, { now });
  phone.keychain = JSON.parse(await read('keychain.json'));
  const store = await appCode.openDatabaseAsync(
    `${phone.storeNameOf(phone.keychain.profile.id)}.db`,
  );
  await store.execAsync(await read('phone.sql'));
  await store.closeAsync();
  await phone.launch();
  return phone;
}
