export const listStoreNames = async () => (await indexedDB.databases()).map(({ name }) => name);
