/** A phone holds the whole app already. */
export function keepAppOffline() {}
