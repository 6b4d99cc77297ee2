// What both record stores must do. Each case runs where its store does, and returns what it saw.
// `open()` opens the case's own store, as often as it is called.

const read = async (store, collection = 'values') =>
  Object.fromEntries(await store.readAll(collection));
const put = (store, values, collection = 'values') =>
  store.update(collection, Object.keys(values), (current, id) => values[id]);
const outcomeOf = (work) =>
  work.then(
    () => 'stored',
    () => 'failed',
  );

const AWKWARD = {
  'it’s "quoted"; --': { note: "Robert'); DROP TABLE values; ❤️ \0 \\ é" },
  '["/classes/a"]': [1.5, null, { deep: [true] }],
  7: '7',
  zero: 0,
  empty: '',
  no: false,
  nothing: null,
};

export const RECORD_STORE_CONTRACT = {
  'keeps any JSON under any id, across a reopening': {
    async run(open) {
      const store = await open();
      await put(store, AWKWARD);
      await store.close();
      return read(await open());
    },
    expected: AWKWARD,
  },

  'keeps collections apart, and deletes on undefined': {
    async run(open) {
      const store = await open();
      await put(store, { a: 1, b: 2 });
      await put(store, { a: 3 }, 'records');
      await put(store, { a: undefined, absent: undefined });
      return Promise.all(['values', 'records', 'cache'].map((name) => read(store, name)));
    },
    expected: [{ b: 2 }, { a: 3 }, {}],
  },

  'loses none of many updates made at once': {
    async run(open) {
      const store = await open();
      const addOne = () => store.update('values', ['count'], (count = 0) => count + 1);
      await Promise.all(Array.from({ length: 40 }, addOne));
      return read(store);
    },
    expected: { count: 40 },
  },

  'stores all of an update or none, reports only what it stored, and works on': {
    async run(open) {
      const store = await open();
      await put(store, { a: 1 });
      const reports = [];
      store.watch(({ collection, changed }) => reports.push([collection, [...changed]]));
      const outcome = await outcomeOf(put(store, { a: 2, notJson: 1n }));
      await put(store, { b: 3 });
      return { outcome, reports, values: await read(store) };
    },
    expected: { outcome: 'failed', reports: [['values', [['b', 3]]]], values: { a: 1, b: 3 } },
  },

  'finishes a save that is under way when it closes, and refuses a later one': {
    async run(open) {
      const store = await open();
      const [early] = await Promise.all([outcomeOf(put(store, { a: 1 })), store.close()]);
      return [early, await outcomeOf(put(store, { b: 2 })), await read(await open())];
    },
    expected: ['stored', 'failed', { a: 1 }],
  },

  'takes thousands of records in one update': {
    async run(open) {
      const store = await open();
      const ids = Array.from({ length: 2000 }, (_, index) => `id-${index}`);
      await store.update('records', ids, (current, id) => ({ id }));
      return [...(await store.readAll('records'))].filter(([id, value]) => value.id === id).length;
    },
    expected: 2000,
  },

  'is empty after it is erased': {
    async run(open) {
      const store = await open();
      await put(store, { a: 1 });
      await store.erase();
      return read(await open());
    },
    expected: {},
  },

  'keeps its data through a new schema version, which an older app leaves alone': {
    async run(open, { STORE_VERSIONS }) {
      function openInNewerApp() {
        STORE_VERSIONS.push(['later']);
        return open().finally(() => STORE_VERSIONS.pop());
      }
      const old = await open();
      await put(old, { a: 1 });
      await old.close();
      const upgraded = await openInNewerApp();
      await put(upgraded, { b: 2 }, 'later');
      await upgraded.close();
      const inOlderApp = await outcomeOf(open());
      const store = await openInNewerApp();
      return [inOlderApp, await read(store), await read(store, 'later')];
    },
    expected: ['failed', { a: 1 }, { b: 2 }],
  },
};
