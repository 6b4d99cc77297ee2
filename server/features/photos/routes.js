export const photoRoutes = () => ({});
