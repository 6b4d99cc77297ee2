/** Keyboard shortcuts exist only in a browser. */
export function useKeys() {}
