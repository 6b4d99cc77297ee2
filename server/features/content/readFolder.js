import { readdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { SHEET_LAYOUTS } from '../sheets/layouts.js';
import { readSheetFile } from '../sheets/readSheetFile.js';
import { sheetNamed } from '../sheets/readTables.js';
import { attachTimings } from '../sheets/timings.js';
import { CONTENT_KINDS, kindNamed } from './kinds.js';
import { readUpTo } from './readText.js';

const MAX_JSON_MB = 100;
const FILES_AT_ONCE = 8;

// What file managers, archivers, git and an open Excel leave behind.
const SYSTEM_FILE = /^(\..*|~\$.*|thumbs\.db|desktop\.ini|__MACOSX)$/i;

export const KINDS_ADVICE =
  `Records go in files named after their kind: .csv or .xlsx for ${Object.keys(SHEET_LAYOUTS).join(', ')}; ` +
  `.json for ${Object.keys(CONTENT_KINDS).join(', ')}.`;

async function* walk(root, folder = '') {
  for (const item of await readdir(path.join(root, folder), { withFileTypes: true })) {
    if (SYSTEM_FILE.test(item.name)) continue;
    const name = path.posix.join(folder, item.name);
    if (item.isDirectory()) yield* walk(root, name);
    else yield { name, isFile: item.isFile() };
  }
}

/** What a file holds, by its name or its top folder's. Google Sheets saves a tab as "Book - Classes.csv". */
function kindOf(name) {
  const stem = name.split('/')[0].replace(/^.* - |\.(json|csv|xlsx)$/gi, '');
  if (/\.json$/i.test(name)) return kindNamed(stem);
  return /\.(csv|xlsx)$/i.test(name) ? sheetNamed(stem) : undefined;
}

async function readJson(file) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readUpTo(file, MAX_JSON_MB));
  try {
    return JSON.parse(text);
  } catch (error) {
    const lineAt = (position) => text.slice(0, position).split('\n').length;
    // The parser gives no position for this, the commonest slip.
    const comma = text.search(/,\s*[\]}]/);
    const reason =
      comma >= 0
        ? `a comma too many on line ${lineAt(comma)}`
        : error.message.replace(
            /at position (\d+).*/,
            (_, position) => `on line ${lineAt(position)}`,
          );
    throw new Error(reason.replace(/\s+/g, ' '));
  }
}

/** It holds a record or a list of them. */
async function readJsonFile(file, source, kind) {
  try {
    const json = await readJson(file);
    return {
      entries: Array.isArray(json)
        ? json.map((record, index) => ({ kind, source: `${source}, record ${index + 1}`, record }))
        : [{ kind, source, record: json }],
    };
  } catch (error) {
    const message = `This can’t be read as JSON (${error.message}).`;
    return { problems: [{ source, message }], unreadKinds: [kind] };
  }
}

function readRecordFile(root, name, allNames, settings) {
  const workbook = name.replace(/\.csv$/i, '.xlsx');
  if (workbook !== name && allNames.has(workbook)) {
    return {
      problems: [{ source: name, message: `${workbook} is here too. Keep only the newer one.` }],
    };
  }
  const read = /\.json$/i.test(name) ? readJsonFile : readSheetFile;
  return read(path.join(root, name), name, kindOf(name), settings);
}

/**
 * The `entries` of a content folder, and the `fileNames` of all else in it. Links are never followed,
 * so every name is inside the folder. `unreadKinds` have a file that couldn't be read.
 */
export async function readFolder(root, settings) {
  const recordFiles = new Set();
  const fileNames = [];
  const links = [];
  for await (const { name, isFile } of walk(root)) {
    if (!isFile) links.push({ source: name, message: 'Put the file itself here, not a link.' });
    else if (kindOf(name)) recordFiles.add(name);
    else fileNames.push(name);
  }
  const files = await pLimit(FILES_AT_ONCE).map(recordFiles, (name) =>
    readRecordFile(root, name, recordFiles, settings),
  );
  const all = (part) => files.flat().flatMap((file) => file[part] ?? []);
  const unreadKinds = all('unreadKinds');
  const { entries, problems } = attachTimings(all('entries'), all('timings'), {
    areClassesUnread: unreadKinds.includes('classes'),
  });
  return {
    root,
    entries,
    fileNames,
    unreadKinds,
    notes: all('notes'),
    problems: [...links, ...all('problems'), ...problems],
  };
}

/** A line for each file that the import has no use for. */
export function describeStrays({ fileNames, unreadKinds }, sources) {
  // A file that couldn't be read may be the one that names them.
  if (unreadKinds.length > 0) return [];
  const used = new Set(sources.map(({ name }) => name));
  return fileNames
    .filter((name) => !used.has(name))
    .map(
      (name) =>
        `Passed over ${name}: ${/\.(json|csv|tsv|xls|ods|numbers)/i.test(name) ? KINDS_ADVICE : 'No record names it.'}`,
    );
}
