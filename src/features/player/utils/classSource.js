import { lengthSecOf } from '@fourte/rules/classes/timeline';
import { mayFinishDownload } from '@fourte/rules/workouts/workoutDraft';
import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { downloadsCopy } from '@/shared/copy/downloads';
import { classPath } from '@/shared/state/useCatalog';
import { videoFailure } from './videoFailure';

const LINKS = [
  'videoUrl',
  'streamUrl',
  'lightStreamUrl',
  'captionsUrl',
  'captionedStreamUrl',
  'captionedLightStreamUrl',
  'linksExpireAt',
];

const linksOf = (lesson) =>
  lesson.videoUrl && Object.fromEntries(LINKS.map((name) => [name, lesson[name]]));

export const hasLiveLinks = (links, now) =>
  Boolean(links?.videoUrl) && Date.parse(links.linksExpireAt) > now;

/**
 * What to stream of a class's links, as `{uri, isStream, captionedUri}`. A light video has only its MP4.
 * Apple's players take `captionedUri`, where there is one, since AirPlay shows no other captions.
 */
export function mediaOf(links, savesData) {
  const uri = (savesData && links.lightStreamUrl) || links.streamUrl;
  const captionedUri = savesData ? links.captionedLightStreamUrl : links.captionedStreamUrl;
  return { uri: uri ?? links.videoUrl, isStream: Boolean(uri), captionedUri };
}

/** Where a class's video and captions come from: its download if she has one, or else the server. */
export function createClassSource({ api, clock, lesson, download, draft, savesData }) {
  // The moves must be those of the video that plays, even if the class has been published anew since.
  const played = download?.lesson ?? lesson;
  let opened;

  async function findLinks({ wantsNew = false } = {}) {
    const known = [linksOf(lesson), draft.current().links].find((links) =>
      hasLiveLinks(links, clock.now()),
    );
    const links = ((wantsNew || !known) && linksOf(await api.get(classPath(lesson.id)))) || known;
    if (!links) throw videoFailure('plan_needed');
    // The draft remembers them, so that a plan which lapses doesn't cut off a class under way.
    draft.change({ links });
    return links;
  }

  async function openDownload() {
    const now = download.licenseTime;
    if (!download.lock) draft.change({ unlockedAt: now });
    return mayFinishDownload(draft.current(), now) ? download.openVideo() : null;
  }

  function explainLock(error) {
    if (!download?.lock || error.code !== 'unreachable') throw error;
    throw new ReadableError(downloadsCopy.locked[download.lock], { code: 'download_locked' });
  }

  /** What a TV can fetch. If the server is out of reach, her download plays instead. */
  async function findShared(isRetry) {
    try {
      const links = await findLinks({ wantsNew: isRetry });
      return { ...mediaOf(links, savesData), uri: links.videoUrl, isStream: false };
    } catch (error) {
      if (!download) throw error;
      return null;
    }
  }

  return {
    lesson: played,
    isLive: false,
    // A class that the first release downloaded has only its label, until the video itself says.
    lengthSec: lengthSecOf(played),
    hasCaptions: Boolean(download?.readCaptions || lesson.captionsUrl),
    // A download's captions are a file of their own. Its stream may have them, unless that is known to be null.
    streamsForCaptions: Boolean(download) && lesson.captionedStreamUrl !== null,

    /** Resolves as `mediaOf` does, or to `{uri, isDownload}`. A retry asks for new links. */
    async find({ isRetry, isForTv }) {
      const shared = isForTv && (await findShared(isRetry));
      if (shared) return shared;
      opened?.release();
      // A download that has gone missing is streamed instead.
      opened = download && (await openDownload().catch(reportProblem));
      if (opened) return { uri: opened.uri, isDownload: true };
      // By a clock that was set back, old links look alive, and she would never learn of the lock.
      const wantsNew = isRetry || Boolean(download?.lock);
      return mediaOf(await findLinks({ wantsNew }).catch(explainLock), savesData);
    },

    /** A TV can't renew a link, so it gets new ones. */
    async findForTv() {
      const { title, thumbUrl } = lesson;
      return { ...(await findLinks({ wantsNew: true })), title, thumbUrl, isLive: false };
    },

    /** Resolves to the text of a WebVTT file. */
    async readCaptions() {
      if (download?.readCaptions) return download.readCaptions();
      const reply = await fetch((await findLinks()).captionsUrl);
      if (!reply.ok) throw new Error(`The captions were refused with ${reply.status}.`);
      return reply.text();
    },

    release: () => opened?.release(),
  };
}
