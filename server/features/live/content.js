export const liveContent = {};
