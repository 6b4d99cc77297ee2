import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '@fourte/rules/basics/text';
import { findHeavyVideos } from '../content/convertStored.js';
import { KIND_NAMES } from '../content/kinds.js';
import { listMediaInUse } from '../content/storedMedia.js';
import { createFfmpeg } from '../media/ffmpeg.js';
import { requireMarkedFolder } from '../media/folderMark.js';
import { FULL_PLAYLIST, LIGHT_PLAYLIST, playlistOf } from '../media/streamFiles.js';

const LOST_FILES_SHOWN = 20;

async function checkDatabase({ db }) {
  const [members, classes] = await Promise.all([db.Member.count(), db.Class.count()]);
  return `${countOf(members, 'member')} and ${countOf(classes, 'class', 'classes')}.`;
}

async function checkMail({ mailer }) {
  if (!mailer) throw new Error('Set SMTP_URL and MAIL_FROM.');
  await mailer.verify();
  return 'The mail server answers, and takes the login.';
}

// Builds differ in what they include, so this encodes a frame with all that a conversion needs.
async function checkFfmpeg({ settings }) {
  const ffmpeg = createFfmpeg(settings);
  const trial =
    '-f lavfi -i color=s=64x36 -f lavfi -i sine -t 0.1 -vf zscale -c:v libx264 -c:a aac -f null -';
  await ffmpeg.run(trial.split(' '));
  const { program_version: program } = await ffmpeg.probe(['-show_program_version']);
  return `Version ${program.version}.`;
}

/** The first file that is lost, of a key's own and, for a playlist, of all that it leads to. */
async function findLost(media, key) {
  if (!(await media.has(key))) return key;
  if (!key.endsWith('.m3u8')) return null;
  const playlist = await readFile(await media.locate(key), 'utf8');
  for (const name of playlist.match(/^[^#\s].*|(?<=URI=")[^"]+/gm) ?? []) {
    const lost = await findLost(media, path.posix.join(key, '..', name));
    if (lost) return lost;
  }
  return null;
}

async function checkMedia(context) {
  await requireMarkedFolder(context);
  const photos = await context.db.Photo.findAll({ attributes: ['key'], raw: true });
  const uses = [...(await listMediaInUse(context)), ...photos];
  const faults = [];
  for (const { kind, id, field, key } of uses) {
    const playlists =
      field === 'video'
        ? [FULL_PLAYLIST, LIGHT_PLAYLIST].flatMap((name) => playlistOf(key, name) ?? [])
        : [];
    const lost = (
      await Promise.all([key, ...playlists].map((each) => findLost(context.media, each)))
    ).find(Boolean);
    if (lost) {
      faults.push(
        `${lost}: ${kind ? `the ${field} of the ${KIND_NAMES[kind]} ${id}` : 'a member’s photo'}`,
      );
    }
  }
  if (faults.length > 0) {
    const summary = `${faults.length} of ${uses.length} files are missing from ${context.media.root}. Import them again, or copy them from a backup.`;
    throw new Error([summary, ...faults.slice(0, LOST_FILES_SHOWN)].join('\n  '));
  }
  const heavy = await findHeavyVideos(context);
  if (heavy.length > 0) {
    throw new Error(`${countOf(heavy.length, 'video')} would stall on a slow link. Run "convert".`);
  }
  return `All ${uses.length} files are in ${context.media.root}.`;
}

const CHECKS = { Database: checkDatabase, Mail: checkMail, ffmpeg: checkFfmpeg, Media: checkMedia };

/** Tries each thing that the server depends on. Resolves to `{name, isSound, finding}` for each. */
export const checkSetup = (context) =>
  Promise.all(
    Object.entries(CHECKS).map(([name, check]) =>
      check(context).then(
        (finding) => ({ name, isSound: true, finding }),
        (error) => ({ name, isSound: false, finding: error.message }),
      ),
    ),
  );
