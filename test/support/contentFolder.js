import { readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { classOf, moveOf } from './content.js';
import { pictureOf } from './photos.js';

/** See test/fixtures/README.md. */
export const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** The five-minute video with `padding` in a box that players skip, which makes it another file. */
export function videoWith(padding) {
  const box = Buffer.concat([Buffer.from('sizefree'), Buffer.from(padding)]);
  box.writeUInt32BE(box.length);
  return Buffer.concat([fixture('five-minutes.mp4'), box]);
}

export const filmedClassOf = (fields) =>
  classOf({ durationMin: 5, video: 'squat.mp4', thumbnail: 'squat.jpg', ...fields });

/** The files of the smallest folder that holds a class. */
export const ONE_CLASS = {
  'moves.json': [moveOf()],
  'classes/squat-school.json': filmedClassOf(),
  'squat.mp4': fixture('five-minutes.mp4'),
  'squat.jpg': await pictureOf(320, 180).jpeg().toBuffer(),
};

/** Writes `{name: content}`. What is neither text nor bytes becomes JSON, and undefined no file. */
export async function writeFiles(folder, files) {
  for (const [name, content] of Object.entries(files)) {
    if (content === undefined) continue;
    const file = path.join(folder, name);
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, isRaw ? content : JSON.stringify(content, null, 2));
  }
}

/** A new folder of `files`, which lasts as long as the test `t`. */
export async function folderOf(t, files) {
  const folder = await mkdtemp(path.join(tmpdir(), 'fourte-content-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFiles(folder, files);
  return folder;
}

/** The example folder, read from the page that shows it. */
export function documentedExample() {
  const page = readFileSync(new URL('../../docs/publishing.md', import.meta.url), 'utf8');
  const shown = [...page.matchAll(/^`(\S+\.json)`\s+```json(.*?)```/gms)];
  return {
    ...Object.fromEntries(shown.map(([, name, json]) => [name, json])),
    'media/squat-school.mp4': ONE_CLASS['squat.mp4'],
    'media/squat-school.jpg': ONE_CLASS['squat.jpg'],
  };
}
