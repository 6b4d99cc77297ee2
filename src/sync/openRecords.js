import { mirrorCollection } from '@/storage/mirror';
import { createRecords } from './records';
import { createSyncEngine } from './syncEngine';

/** Reads her store into memory: her `records`, the `values` that stay on the device, and `sync()`. */
export async function openRecords(store, { api, clock }) {
  const [entries, values] = await Promise.all([
    mirrorCollection(store, 'records'),
    mirrorCollection(store, 'values'),
  ]);
  return {
    records: createRecords(entries, clock),
    values,
    sync: createSyncEngine({ api, clock, entries, values, alone: store.alone }),
  };
}
