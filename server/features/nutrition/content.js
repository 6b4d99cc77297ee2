export const nutritionContent = {};
