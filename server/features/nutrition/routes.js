export const nutritionRoutes = () => ({});
