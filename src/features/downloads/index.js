export function useDownloadUpkeep() {}
