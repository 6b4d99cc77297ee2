export { DownloadButton } from './components/DownloadButton';
export { DownloadWeekButton } from './components/DownloadWeekButton';
export { useClassPicture } from './hooks/useClassPicture';
export { useDownloadedClass } from './hooks/useDownloadedClass';
export { useDownloadedIds } from './hooks/useDownloads';
export { useDownloadUpkeep, useEraseDownloads } from './hooks/useDownloadShelf';
