import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

export async function readUpTo(file, megabytes) {
  if ((await stat(file)).size > megabytes * 1e6) throw new Error(`it is over ${megabytes} MB`);
  return readFile(file);
}

/** A file's text. A byte order mark decides its encoding, and Excel on Windows saves none. */
export async function readText(file, megabytes) {
  const bytes = await readUpTo(file, megabytes);
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
