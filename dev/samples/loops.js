import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Output,
} from 'mediabunny';
import { LOOP_SEC } from './classes/timeline.js';

export const FRAME_RATE = 20;

/** Moves are drawn on the right side, and mirrored for the left. */
export const loopName = ({ moveId, side }) => (side === 'left' ? `${moveId}.left` : moveId);

export const loopFile = (name) => fileURLToPath(new URL(`loops/${name}.mp4`, import.meta.url));

/** The names of the loops that make up a class's video, in order. */
export function loopsOf({ durationMin, moves }) {
  const names = Array((durationMin * 60) / LOOP_SEC).fill('rest');
  for (const { startSec, lengthSec, ...step } of moves) {
    names.fill(loopName(step), startSec / LOOP_SEC, (startSec + lengthSec) / LOOP_SEC);
  }
  return names;
}

async function readLoop(name) {
  const source = new BufferSource(await readFile(loopFile(name)));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return { packets, decoderConfig: await track.getDecoderConfig() };
}

/** Loops end to end in one file of a mediabunny `format`. They share an encoding, so frames are copied. */
export async function joinLoops(names, { format, initTarget, startSec = 0 }) {
  const output = new Output({ format, initTarget, target: new BufferTarget() });
  const video = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(video, { frameRate: FRAME_RATE });
  await output.start();
  const loops = {};
  for (const [index, name] of names.entries()) {
    const { packets, decoderConfig } = (loops[name] ??= await readLoop(name));
    for (const packet of packets) {
      const timestamp = startSec + index * LOOP_SEC + packet.timestamp;
      await video.add(packet.clone({ timestamp }), { decoderConfig });
    }
    // A long class is 50,000 frames: let the server answer others meanwhile.
    await setImmediate();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
