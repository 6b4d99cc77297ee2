import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { ANIMATIONS } from './animations/index.js';
import { skeletonAt } from './art/motion.js';
import { drawPicture } from './art/picture.js';
import { filmedSamples } from './catalog.js';
import { LOOP_SEC } from './classes/paces.js';
import { FRAME_RATE, loopFile, loopNamesIn } from './loops.js';

const [WIDTH, HEIGHT] = [960, 540];
const KNEELING_HIP_HEIGHT = 56;
const FRAME_COUNT = LOOP_SEC * FRAME_RATE;
// One key frame, no reordering and `stitchable` let any loop follow any other without re-encoding.
const FFMPEG_OPTIONS = `-y -loglevel error
  -f rawvideo -pixel_format rgba -video_size ${WIDTH}x${HEIGHT} -framerate ${FRAME_RATE} -i -
  -vf scale=out_color_matrix=bt709,format=yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
  -c:v libx264 -preset slower -tune animation -level 3.1 -crf 29
  -bf 0 -g ${FRAME_COUNT} -x264-params stitchable=1:scenecut=0`.split(/\s+/);

async function* frames(animation, isMirrored) {
  const isOnFloor = animation.poses.every(({ hip }) => hip[1] < KNEELING_HIP_HEIGHT);
  const options = { width: WIDTH, isMirrored, zoom: isOnFloor ? 1.2 : 1 };
  const draw = (frame) =>
    drawPicture(animation, skeletonAt(animation, frame / FRAME_COUNT), options);
  const byMomentOfRep = [];
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    yield (byMomentOfRep[(frame * animation.repeats) % FRAME_COUNT] ??= draw(frame)
      .raw()
      .toBuffer());
  }
}

const askedFor = process.argv.slice(2);
for (const name of loopNamesIn(filmedSamples(Date.now()).classes)) {
  const [moveId, side] = name.split('.');
  if (existsSync(loopFile(name)) && !askedFor.includes(moveId)) continue;
  const encoding = promisify(execFile)('ffmpeg', [...FFMPEG_OPTIONS, loopFile(name)]);
  await Promise.all([
    encoding,
    pipeline(frames(ANIMATIONS[moveId], side === 'left'), encoding.child.stdin),
  ]);
  console.log(`Drew ${name}`);
}
