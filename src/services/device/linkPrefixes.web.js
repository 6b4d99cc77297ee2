// React Navigation reads a browser's address directly.
export const linkPrefixes = [];
