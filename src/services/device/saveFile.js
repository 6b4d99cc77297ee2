import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Offers `bytes` as a file in the share sheet, where she can save or send it. */
export async function saveFile({ name, type, bytes }) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type });
}

/** Android's share sheet closes before the chosen app has read the file, so the copies stay until she signs out. */
export function forgetSavedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
