import { FfmpegError, inputOf, NoFfmpegError } from './ffmpeg.js';

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const INTERLACED = ['tt', 'bb', 'tb', 'bt'];
const END_CHECK_SEC = 5;
const MAX_CHAPTER_NAME = 60;

/** ffprobe's "30000/1001" or "4:3" as a number, which is NaN or 0 where it doesn't know. */
function ratioOf(text = '') {
  const [over, under] = text.split(/[/:]/);
  return over / under;
}

/** The size at which the picture is shown: with square pixels, and turned upright. */
function sizeOf({ width, height, sample_aspect_ratio: pixelShape, side_data_list: extras = [] }) {
  const shownWidth = Math.round(width * (ratioOf(pixelShape) || 1));
  const isOnItsSide = extras.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isOnItsSide ? { width: height, height: shownWidth } : { width: shownWidth, height };
}

// With a variable rate, the nominal one can be a clock's tick, such as 600 or 1,000.
function frameRateOf({ r_frame_rate: nominal, avg_frame_rate: average }) {
  return [nominal, average].map(ratioOf).find((rate) => rate > 0 && rate <= 240) ?? 30;
}

// An iPhone adds a spatial track that ffmpeg can't decode, beside the stereo one.
function soundOf(streams) {
  const tracks = streams.filter(
    ({ codec_type: type, codec_name: codec, codec_tag_string: tag }) =>
      type === 'audio' && codec && tag !== 'apac',
  );
  return tracks.find(({ disposition }) => disposition.default) ?? tracks[0];
}

const chapterOf = ({ start_time: start, tags }, index) => ({
  name: [...(tags?.title?.trim() || `Part ${index + 1}`)].slice(0, MAX_CHAPTER_NAME).join(''),
  startSec: Math.max(0, Math.round(start)),
});

/** A light video's chapters. It is published without them where there is no ffmpeg. */
export async function readChapters(ffmpeg, file) {
  try {
    return (await ffmpeg.probe(['-show_chapters', ...inputOf(file)])).chapters.map(chapterOf);
  } catch (error) {
    if (error instanceof NoFfmpegError) return [];
    throw error;
  }
}

// A cut-off copy still claims its whole length, and a browser's recording claims none.
async function measureLength(ffmpeg, file, format) {
  const [start, claimed] = [Number(format.start_time) || 0, Number(format.duration)];
  const lastPart =
    claimed > END_CHECK_SEC ? ['-read_intervals', `${start + claimed - END_CHECK_SEC}%`] : [];
  const { packets = [] } = await ffmpeg.probe([
    ...['-show_entries', 'packet=codec_type,pts_time,dts_time,duration_time'],
    ...lastPart,
    ...inputOf(file),
  ]);
  const found = packets
    .filter(({ codec_type: type }) => type === 'video' || type === 'audio')
    .map((packet) => Number(packet.pts_time ?? packet.dts_time) + Number(packet.duration_time ?? 0))
    .reduce((latest, end) => Math.max(latest, end - start || 0), 0);
  if (!found || found < claimed - 1) throw new Error('its end is missing');
  return claimed || found;
}

/** What converting a video needs to know of it. Throws the reason why it isn't a whole video. */
export async function probeVideo(ffmpeg, file) {
  const { streams, format, chapters } = await ffmpeg
    .probe(['-show_streams', '-show_format', '-show_chapters', ...inputOf(file)])
    .catch((error) => {
      throw error instanceof FfmpegError
        ? new Error('it is damaged, or another kind of file')
        : error;
    });
  const picture = streams.find(
    ({ codec_type: type, disposition }) => type === 'video' && !disposition.attached_pic,
  );
  if (!picture?.width) throw new Error('it has no picture');
  const soundIndex = soundOf(streams)?.index;
  return {
    file,
    ...sizeOf(picture),
    pictureIndex: picture.index,
    frameRate: frameRateOf(picture),
    isInterlaced: INTERLACED.includes(picture.field_order),
    hdrTransfer: HDR_TRANSFERS.find((transfer) => transfer === picture.color_transfer),
    hasColorTags: Boolean(picture.color_space),
    soundIndex,
    hasSound: soundIndex !== undefined,
    lengthSec: await measureLength(ffmpeg, file, format),
    chapters: chapters.map(chapterOf),
  };
}
