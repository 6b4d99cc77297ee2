import path from 'node:path';
import { CONTENT_KINDS } from './kinds.js';
import { KINDS_ADVICE } from './readFolder.js';

const MEDIA_NAME = /\.(mp4|m4v|jpe?g|png|webp)$/i;

// A path that opens on the instructor's Windows or Mac must name the same file on the server.
const portable = (name) =>
  path.posix.normalize(name.trim().replaceAll('\\', '/')).normalize().toLowerCase();

/**
 * Pairs each media field of a read folder with its file: `{entry, field, format, name}`.
 * A field without a file is a problem, and so is a file without a field.
 */
export function findMediaUses({ entries, otherFiles, isWhole }) {
  const names = new Map(otherFiles.map((name) => [portable(name), name]));
  const unused = new Set(otherFiles);
  const uses = [];
  const problems = [];

  for (const entry of entries) {
    for (const [field, format] of Object.entries(CONTENT_KINDS[entry.kind].mediaFields ?? {})) {
      const given = entry.record?.[field];
      // The record's schema reports these.
      if (typeof given !== 'string' || !given.trim()) continue;
      const name = names.get(portable(given));
      unused.delete(name);
      if (name) {
        uses.push({ entry, field, format, name });
      } else {
        const message = `"${given}" isn’t a file in the folder. Give its path from the folder’s top.`;
        problems.push({ source: entry.source, field, message });
      }
    }
  }
  for (const source of unused) {
    if (!MEDIA_NAME.test(source)) {
      problems.push({ source, message: `No record names this file. ${KINDS_ADVICE}` });
    } else if (isWhole) {
      problems.push({ source, message: 'No record names this file.' });
    }
  }
  return { uses, problems };
}
