import BlobUtil from 'react-native-blob-util';

/** Leaves a folder, given by its file address, out of her iCloud backup. */
export const keepOutOfBackup = (uri) =>
  BlobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''));
