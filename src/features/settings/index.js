export function useTrainingReminders() {}
