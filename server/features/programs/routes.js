export const programRoutes = () => ({});
