export const messageRoutes = () => ({});
