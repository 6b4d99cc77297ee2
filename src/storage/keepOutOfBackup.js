// Only iOS needs this. The backup rules that expo-secure-store gives Android take in no files.
export async function keepOutOfBackup() {}
