import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { CONTENT_KINDS, kindNamed } from './kinds.js';

const KINDS = Object.keys(CONTENT_KINDS);
const MAX_JSON_MB = 100;
const FILES_AT_ONCE = 8;

// What file managers, archivers and git leave behind.
const SYSTEM_FILE = /^(\..*|thumbs\.db|desktop\.ini|__MACOSX)$/i;

export const KINDS_ADVICE = `Records go in .json files named after their kind, or in a folder that is: ${KINDS.join(', ')}.`;

async function* walk(root, folder = '') {
  for (const item of await readdir(path.join(root, folder), { withFileTypes: true })) {
    if (SYSTEM_FILE.test(item.name)) continue;
    const name = path.posix.join(folder, item.name);
    if (item.isDirectory()) yield* walk(root, name);
    else yield { name, isFile: item.isFile() };
  }
}

const kindOf = (name) => kindNamed(name.split('/')[0].replace(/\.json$/i, ''));

async function readJson(file) {
  if ((await stat(file)).size > MAX_JSON_MB * 1e6) {
    throw new Error(`it is over ${MAX_JSON_MB} MB, so split it`);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  try {
    return JSON.parse(text);
  } catch (error) {
    const toLine = (_, position) => `on line ${text.slice(0, position).split('\n').length}`;
    throw new Error(error.message.replace(/at position (\d+).*/, toLine).replace(/\s+/g, ' '));
  }
}

/** One file's entries, or its problem. It holds a record or a list of them. */
async function readRecordFile(root, source) {
  const kind = kindOf(source);
  try {
    const json = await readJson(path.join(root, source));
    return {
      entries: Array.isArray(json)
        ? json.map((record, index) => ({ kind, source: `${source}, record ${index + 1}`, record }))
        : [{ kind, source, record: json }],
    };
  } catch (error) {
    return { kind, problem: { source, message: `This can’t be read as JSON (${error.message}).` } };
  }
}

/**
 * The entries of a content folder, and the names of its `otherFiles`. Links are never followed, so
 * every name is inside the folder. `isWhole` is false if any file of records couldn't be read.
 */
export async function readFolder(root) {
  const recordFiles = [];
  const otherFiles = [];
  const links = [];
  for await (const { name, isFile } of walk(root)) {
    if (!isFile) links.push({ source: name, message: 'Put the file itself here, not a link.' });
    else (/\.json$/i.test(name) && kindOf(name) ? recordFiles : otherFiles).push(name);
  }
  const files = await pLimit(FILES_AT_ONCE).map(recordFiles, (name) => readRecordFile(root, name));
  const unread = files.flatMap(({ problem }) => problem ?? []);
  return {
    entries: files.flatMap(({ entries }) => entries ?? []),
    root,
    fileNames: otherFiles,
    notes: [],
    unreadKinds: files.flatMap(({ kind }) => kind ?? []),
    problems: [...links, ...unread],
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
        `Passed over ${name}: ${/\.(json|csv|xlsx)/i.test(name) ? KINDS_ADVICE : 'No record names it.'}`,
    );
}
