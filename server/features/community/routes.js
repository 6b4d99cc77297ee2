export const communityRoutes = () => ({});
