import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { endOf } from '@fourte/rules/classes/timeline';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Output,
} from 'mediabunny';
import { LOOP_SEC, loopSecOf } from './classes/paces.js';
import { MOVES } from './moves/index.js';

export const FRAME_RATE = 20;

/** Moves are drawn on the right side, and mirrored for the left. */
const loopName = ({ moveId, side }) => (side === 'left' ? `${moveId}.left` : moveId);

export const loopFile = (name) => fileURLToPath(new URL(`loops/${name}.mp4`, import.meta.url));

const repeated = (name, lengthSec, totalSec) =>
  Array(totalSec / lengthSec).fill({ name, lengthSec });

/** The loops that make up a class's video, in order, as `{name, lengthSec}`. */
export function loopsOf({ moves }) {
  return moves.flatMap((step, index) => [
    ...repeated('rest', LOOP_SEC, step.startSec - (index > 0 ? endOf(moves[index - 1]) : 0)),
    ...repeated(loopName(step), loopSecOf(step), step.lengthSec),
  ]);
}

/** Every loop that has to be drawn: each move's clip, and whatever else the classes show. */
export const loopNamesIn = (classes) =>
  new Set([...Object.keys(MOVES), ...classes.flatMap(loopsOf).map(({ name }) => name)]);

async function readLoop(name) {
  const source = new BufferSource(await readFile(loopFile(name)));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return { packets, decoderConfig: await track.getDecoderConfig() };
}

/** Loops end to end in one file of a mediabunny `format`. They share an encoding, so frames are copied. */
export async function joinLoops(loops, { format, initTarget, startSec = 0 }) {
  const output = new Output({ format, initTarget, target: new BufferTarget() });
  const video = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(video, { frameRate: FRAME_RATE });
  await output.start();
  const files = {};
  let clock = startSec;
  for (const { name, lengthSec } of loops) {
    const { packets, decoderConfig } = (files[name] ??= await readLoop(name));
    const stretch = lengthSec / LOOP_SEC;
    for (const packet of packets) {
      const timing = {
        timestamp: clock + packet.timestamp * stretch,
        duration: packet.duration * stretch,
      };
      await video.add(packet.clone(timing), { decoderConfig });
    }
    clock += lengthSec;
    // A long class is 50,000 frames: let the server answer others meanwhile.
    await setImmediate();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
