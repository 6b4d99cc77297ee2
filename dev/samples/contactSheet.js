import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_ROOT } from '../environment.js';
import { ANIMATIONS } from './animations/index.js';
import { drawPicture } from './art/picture.js';
import { solveSkeleton } from './art/skeleton.js';

const COLUMNS = 8;
const CELL = { left: 40, top: 0, width: 240, height: 180 };
const SHEET = path.join(PROJECT_ROOT, 'screenshots/moves.png');

function drawCell(name, pose) {
  const animation = ANIMATIONS[name];
  const label = `<svg width="${CELL.width}" height="14"><text x="4" y="11" font-family="sans-serif" font-size="12" fill="white">${name}</text></svg>`;
  return drawPicture(animation, solveSkeleton(pose, animation.view), { width: 320 })
    .extract(CELL)
    .composite([{ input: Buffer.from(label), gravity: 'south' }])
    .toBuffer();
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(ANIMATIONS);
const cells = await Promise.all(
  names.flatMap((name) => ANIMATIONS[name].poses.map((pose) => drawCell(name, pose))),
);
const size = {
  width: COLUMNS * CELL.width,
  height: Math.ceil(cells.length / COLUMNS) * CELL.height,
};
await mkdir(path.dirname(SHEET), { recursive: true });
await sharp({ create: { ...size, channels: 3, background: 'black' } })
  .composite(
    cells.map((input, index) => ({
      input,
      left: (index % COLUMNS) * CELL.width,
      top: Math.floor(index / COLUMNS) * CELL.height,
    })),
  )
  .toFile(SHEET);
console.log(`Drew the key poses of ${names.length} moves in ${SHEET}`);
