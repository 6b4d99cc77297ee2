export { DownloadButton } from './components/DownloadButton';
export { DownloadWeekButton } from './components/DownloadWeekButton';
export { useClassPicture } from './hooks/useClassPicture';
export { useDownloadedClass } from './hooks/useDownloadedClass';
export { useEraseDownloads } from './hooks/useDownloadFolder';
export { useDownloadedIds } from './hooks/useDownloads';
export { useDownloadUpkeep } from './hooks/useDownloadShelf';
