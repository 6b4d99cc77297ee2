import assert from 'node:assert/strict';
import http from 'node:http';
import { after, describe, test } from 'node:test';
import { browserScriptOf, importPhoneCode } from '../support/appCode.js';
import { launchChromium } from '../support/chromium.js';
import { RECORD_STORE_CONTRACT } from '../support/recordStoreContract.js';

const MODULES = [
  'src/storage/mirror',
  'src/storage/recordStore',
  'src/storage/storeSchema',
  'test/support/recordStoreContract',
];

const phoneCode = await importPhoneCode(...MODULES);
const script = await browserScriptOf(...MODULES);
const browser = await launchChromium();
const blankPage = http.createServer((request, response) => response.end()).listen(0, '127.0.0.1');
after(() => browser.close().then(() => blankPage.close()));
const device = await browser.newContext();

async function openTab() {
  const tab = await device.newPage();
  await tab.goto(`http://127.0.0.1:${blankPage.address().port}`);
  await tab.addScriptTag({ content: script });
  return tab;
}
const tabs = [await openTab(), await openTab()];

const runCase = (name, code = window.appCode) =>
  code.RECORD_STORE_CONTRACT[name].run(() => code.openRecordStore(name), code);

for (const [engine, run] of Object.entries({
  SQLite: (name) => runCase(name, phoneCode),
  IndexedDB: (name) => tabs[0].evaluate(runCase, name),
})) {
  describe(`the record store on ${engine}`, () => {
    for (const [name, { expected }] of Object.entries(RECORD_STORE_CONTRACT)) {
      test(name, async () => assert.deepEqual(await run(name), expected));
    }
  });
}

test('two tabs lose none of each other’s updates, and one can erase the store that both hold', async () => {
  const inBoth = (work) => Promise.all(tabs.map((tab) => tab.evaluate(work)));
  await inBoth(async () => {
    window.store = await window.appCode.openRecordStore('shared');
    window.values = await window.appCode.mirrorCollection(window.store, 'values');
  });
  await inBoth(async () => {
    for (let turn = 0; turn < 25; turn += 1) {
      await window.values.update(['count'], (count = 0) => count + 1);
    }
  });
  for (const tab of tabs) await tab.waitForFunction(() => window.values.get('count') === 50);

  const sizeAfterErasing = await tabs[0].evaluate(async () => {
    await window.store.erase();
    return (await (await window.appCode.openRecordStore('shared')).readAll('values')).size;
  });
  assert.equal(sizeAfterErasing, 0);
});
