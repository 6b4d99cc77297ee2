export const liveRoutes = () => ({});
