import path from 'node:path';
import { FFMPEG_ADVICE } from '../media/ffmpeg.js';
import { CONTENT_KINDS } from './kinds.js';
import { examineSources } from './mediaFiles.js';
import { isStill } from './mediaFormats.js';
import { problemAt } from './problems.js';

// A path that opens on the instructor's Windows or Mac must name the same file on the server.
const portable = (name) =>
  path.posix.normalize(name.trim().replaceAll('\\', '/')).normalize().toLowerCase();

/** The names that editors give a video's captions: squat.srt, squat.mov.srt, squat.en.vtt. */
function captionNamesOf(video) {
  const stem = video.replace(/\.\w+$/, '');
  return [stem, video, `${stem}.en`, `${stem}.en-US`].flatMap((name) => [
    `${name}.vtt`,
    `${name}.srt`,
  ]);
}

/** The `{field, format, name, given}` of each file that an entry names, or that comes with its video. */
function* usesOf({ kind, given, record }, findFile) {
  const isNamed = (field) => typeof given?.[field] === 'string' && given[field].trim() !== '';
  const { mediaFields = {} } = CONTENT_KINDS[kind];
  for (const [field, format] of Object.entries(mediaFields)) {
    if (isNamed(field)) yield { field, format, name: findFile(given[field]), given: given[field] };
  }

  const video = mediaFields.video && isNamed('video') && findFile(given.video);
  if (!video) return;
  const captions = captionNamesOf(video).map(findFile).find(Boolean);
  if (captions && given.captions === undefined) {
    yield { field: 'captions', format: 'captions', name: captions };
  }
  if (!given.thumbnail && (!record.thumbnail || isStill(record.thumbnail))) {
    yield { field: 'thumbnail', format: 'stills', name: video };
  }
}

/** The entry with keys in place of the names of its files, and with its video's `lengthSec`. */
function withKeys(entry, uses) {
  if (uses.length === 0) return entry;
  const keys = Object.fromEntries(uses.filter(({ key }) => key).map((use) => [use.field, use.key]));
  const record = { ...entry.record, ...keys };
  const video = uses.find(({ field }) => field === 'video');
  if (!video) return { ...entry, record };
  // Captions are timed to one cut of the video.
  if (video.key !== entry.stored?.video && !entry.given.captions) record.captions = keys.captions;
  return { ...entry, record, lengthSec: video.facts?.lengthSec };
}

function* problemsOf(entry, uses) {
  const hasSoundVideo = uses.some(({ field, key }) => field === 'video' && key);
  for (const { field, format, name, given, fault } of uses) {
    if (!name) {
      const advice = 'Give its path from the folder’s top.';
      yield problemAt(entry, field, `"${given}" isn’t a file in the folder. ${advice}`);
    } else if (fault && (format !== 'stills' || hasSoundVideo)) {
      yield problemAt(entry, field, `${name} ${fault}`);
    }
  }
}

function ffmpegProblems(sources) {
  const waiting = sources.filter(({ needsFfmpeg }) => needsFfmpeg);
  if (waiting.length === 0) return [];
  const others = new Set(waiting.map(({ name }) => name)).size - 1;
  const job = waiting[0].format === 'stills' ? 'Taking a thumbnail from' : 'Converting';
  const files = others ? `this video, and ${others} more,` : 'this video';
  const message = `${job} ${files} needs ffmpeg, which wasn’t found. ${FFMPEG_ADVICE}`;
  return [{ source: waiting[0].name, message }];
}

/**
 * Finds and examines the files that the entries name among a folder's `fileNames`. Resolves to the
 * `entries` as they would be stored, their `sources` (each file once), and the `problems`.
 */
export async function attachMedia(context, entries, { root, fileNames }, options) {
  const names = new Map(fileNames.map((name) => [portable(name), name]));
  const idOf = ({ format, name }) => `${format} ${name}`;
  const found = entries.map((entry) => [...usesOf(entry, (name) => names.get(portable(name)))]);
  const distinct = new Map(
    found
      .flat()
      .filter(({ name }) => name)
      .map(({ format, name }) => [
        idOf({ format, name }),
        { format, name, file: path.join(root, name) },
      ]),
  );
  const sources = await examineSources(context, [...distinct.values()], options);
  const examined = new Map(sources.map((source) => [idOf(source), source]));
  const uses = found.map((own) => own.map((use) => ({ ...use, ...examined.get(idOf(use)) })));
  return {
    sources,
    entries: entries.map((entry, index) => withKeys(entry, uses[index])),
    problems: [
      ...entries.flatMap((entry, index) => [...problemsOf(entry, uses[index])]),
      ...ffmpegProblems(sources),
    ],
  };
}
