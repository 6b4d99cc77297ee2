/**
 * Each entry is one schema version and names the collections that it adds. Only ever append.
 * `records` are synced, `values` stay on the device, and `cache` holds the server's replies.
 */
export const STORE_VERSIONS = [['records', 'values', 'cache']];

export const collectionsAddedSince = (version) => STORE_VERSIONS.slice(version).flat();
