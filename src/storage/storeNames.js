import { Directory, Paths } from 'expo-file-system';

/** The names of the record stores on this device. expo-sqlite keeps each as a file in this folder. */
export async function listStoreNames() {
  const folder = new Directory(Paths.document, 'SQLite');
  const files = folder.exists ? folder.list() : [];
  return files.flatMap(({ name }) => name.match(/^.+(?=\.db$)/) ?? []);
}
