import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { inputOf } from './ffmpeg.js';
import { fitInto, frameRateFor, ladderFor, SOUND_KBPS } from './ladder.js';
import { FULL_PLAYLIST, LIGHT_PLAYLIST, PLAIN_VIDEO } from './streamFiles.js';

// A player needs a whole segment before it shows a frame, so short ones start and seek sooner.
const SEGMENT_SEC = 2;
const STILL_HEIGHT = 720;

const H264 = ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', 23];
const TAGGED_BT709 = ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'];
// A camera's tags hold where she filmed, which is often her home.
const WITHOUT_TAGS = ['-map_metadata', -1, '-map_chapters', -1];
// ffmpeg would otherwise succeed with up to two thirds of the frames unreadable.
const STOP_IF_DAMAGED = ['-max_error_rate', 0.02];
const PLAIN_MP4 = ['-movflags', '+faststart', '-f', 'mp4'];

// HDR's reference white is 203 nits. Mobius leaves skin tones as filmed, and rolls off the highlights.
const toneMapping = (transfer) =>
  `zscale=tin=${transfer}:pin=bt2020:min=bt2020nc:t=linear:npl=203,format=gbrpf32le,` +
  'zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';

/** The filters that turn any picture into 8-bit BT.709 of this size. */
function plainPicture(video, { width, height }) {
  // ffmpeg takes untagged color for BT.601, where players take it for BT.709 from 720p up.
  const matrix = !video.hasColorTags && video.height >= 720 ? 'bt709' : 'auto';
  const color = video.hdrTransfer
    ? `,${toneMapping(video.hdrTransfer)}`
    : `:in_color_matrix=${matrix}:out_color_matrix=bt709:out_range=tv`;
  return [
    ...(video.isInterlaced ? ['yadif'] : []),
    `fps=${frameRateFor(video.frameRate)}:start_time=0`,
    `scale=${width}:${height}${color}`,
    'format=yuv420p,setsar=1',
  ].join(',');
}

const pictureOptions = (video, size, ...moreFilters) => [
  ...['-map', `0:${video.pictureIndex}`],
  ...['-vf', [plainPicture(video, size), ...moreFilters].join(',')],
];

const rateOptions = ({ kbps }, index) => [
  ...[`-maxrate:v:${index}`, `${kbps}k`],
  ...[`-bufsize:v:${index}`, `${Math.round(kbps * 1.5)}k`],
];

/** One decode feeds every rung. */
function ladderOptions(video, rungs) {
  const copies = rungs.map(({ name }) => `[copy${name}]`).join('');
  const graph = [
    `[0:${video.pictureIndex}]${plainPicture(video, rungs.at(-1))},split=${rungs.length}${copies}`,
    ...rungs.map(
      ({ name, width, height }) => `[copy${name}]scale=${width}:${height},setsar=1[rung${name}]`,
    ),
  ];
  return [
    ...['-filter_complex', graph.join(';')],
    ...rungs.flatMap((rung, index) => ['-map', `[rung${rung.name}]`, ...rateOptions(rung, index)]),
    ...[...H264, ...TAGGED_BT709],
    // Every rung is cut at the same frames, so that a player can change between them.
    ...['-force_key_frames', `expr:gte(t,n_forced*${SEGMENT_SEC})`, '-sc_threshold', 0],
  ];
}

const soundOptions = (video, rungs) => [
  ...rungs.flatMap(() => ['-map', `0:${video.soundIndex}`]),
  // Silence fills any gap in the sound, which would otherwise drift away from the picture.
  ...['-af', 'aresample=48000:async=1:first_pts=0'],
  ...['-c:a', 'aac', '-b:a', `${SOUND_KBPS}k`, '-ac', 2],
];

function hlsOptions({ hasSound }, rungs) {
  const variantOf = ({ name }, index) => `v:${index},${hasSound ? `a:${index},` : ''}name:${name}`;
  return [
    ...['-f', 'hls', '-hls_time', SEGMENT_SEC, '-hls_playlist_type', 'vod'],
    ...['-hls_segment_type', 'fmp4', '-hls_flags', 'independent_segments'],
    ...['-var_stream_map', rungs.map(variantOf).join(' '), '-master_pl_name', FULL_PLAYLIST],
    ...['-hls_segment_filename', './%v/%05d.m4s', './%v/index.m3u8'],
  ];
}

// Phones can't be told to stay below a rung, so data saver gets a playlist without the upper ones.
async function writeLightPlaylist(folder, rungCount) {
  const playlist = await readFile(path.join(folder, FULL_PLAYLIST), 'utf8');
  const [header, ...variants] = playlist.split(/(?=#EXT-X-STREAM-INF)/);
  await writeFile(path.join(folder, LIGHT_PLAYLIST), [header, ...variants.slice(0, rungCount)]);
}

/**
 * Fills a new `folder` with the stream and the plain MP4 of a `video` from `probeVideo`.
 * `running` is the `{signal, onSeconds}` of `ffmpeg.run`.
 */
export async function convertVideo(ffmpeg, video, folder, running) {
  const rungs = ladderFor(video);
  const lightRungs = rungs.filter(({ isLight }) => isLight);
  await mkdir(folder);
  await ffmpeg.run(
    [
      ...[...STOP_IF_DAMAGED, ...inputOf(video.file), ...WITHOUT_TAGS],
      ...ladderOptions(video, rungs),
      ...(video.hasSound ? soundOptions(video, rungs) : []),
      ...hlsOptions(video, rungs),
    ],
    { ...running, cwd: folder },
  );
  await writeLightPlaylist(folder, lightRungs.length);
  // A fragmented MP4 starts and seeks badly as a lone file, so one rung is copied into a plain one.
  await ffmpeg.run(
    ['-i', `${lightRungs.at(-1).name}/index.m3u8`, '-c', 'copy', ...PLAIN_MP4, PLAIN_VIDEO],
    { signal: running.signal, cwd: folder },
  );
}

/** A move's loop: one silent MP4. */
export function convertClip(ffmpeg, video, target, running) {
  const rung = ladderFor(video).findLast(({ isLight }) => isLight);
  return ffmpeg.run(
    [
      ...[...STOP_IF_DAMAGED, ...inputOf(video.file), ...WITHOUT_TAGS],
      ...[...pictureOptions(video, rung), ...rateOptions(rung, 0), ...H264, ...TAGGED_BT709],
      ...[...PLAIN_MP4, `file:${target}`],
    ],
    running,
  );
}

/** Writes a PNG of the frame a third of the way in, which is past the titles and the warm-up. */
export async function takeStill(ffmpeg, video, target, running) {
  const takeAt = (seconds) =>
    ffmpeg.run(
      [
        ...(seconds ? ['-ss', seconds.toFixed(2)] : []),
        ...inputOf(video.file),
        ...pictureOptions(video, fitInto(STILL_HEIGHT, video), 'scale=in_color_matrix=bt709'),
        ...['-frames:v', 1, '-c:v', 'png', '-f', 'image2pipe', '-y', `file:${target}`],
      ],
      running,
    );
  await takeAt(video.lengthSec / 3);
  // In a file without an index, ffmpeg finds no frame after the last key frame.
  if ((await stat(target)).size === 0) await takeAt(0);
}
