import { readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { classOf, moveOf } from './content.js';

/** See test/fixtures/README.md. */
export const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export const pictureOf = (background, width = 320, height = 180) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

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
  'squat.jpg': await pictureOf('#a85866').toBuffer(),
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
