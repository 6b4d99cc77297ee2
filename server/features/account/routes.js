export const accountRoutes = () => ({});
