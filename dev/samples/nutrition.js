export const sampleNutrition = () => ({});
