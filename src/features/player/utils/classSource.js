import { lengthSecOf } from '@fourte/rules/classes/timeline';
import { mayFinishDownload } from '@fourte/rules/workouts/workoutDraft';
import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { downloadsCopy } from '@/shared/copy/downloads';
import { classPath } from '@/shared/state/useCatalog';
import { videoFailure } from './videoFailure';

const linksOf = ({ videoUrl, streamUrl, lightStreamUrl, captionsUrl, linksExpireAt }) =>
  videoUrl && { videoUrl, streamUrl, lightStreamUrl, captionsUrl, linksExpireAt };

export const hasLiveLinks = (links, now) =>
  Boolean(links?.videoUrl) && Date.parse(links.linksExpireAt) > now;

/** What to stream of a class's links, as `{uri, isStream}`. A light video has only its MP4. */
export function mediaOf({ videoUrl, streamUrl, lightStreamUrl }, savesData) {
  const uri = (savesData && lightStreamUrl) || streamUrl;
  return { uri: uri ?? videoUrl, isStream: Boolean(uri) };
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

  return {
    lesson: played,
    isLive: false,
    // A class that the first release downloaded has only its label, until the video itself says.
    lengthSec: lengthSecOf(played),
    hasCaptions: Boolean(download?.readCaptions || lesson.captionsUrl),

    /** Resolves to `{uri, isStream, isDownload}`. A retry asks for new links. */
    async find({ isRetry, isForTv }) {
      if (isForTv) return { uri: (await findLinks({ wantsNew: isRetry })).videoUrl };
      opened?.release();
      // A download that has gone missing is streamed instead.
      opened = download && (await openDownload().catch(reportProblem));
      if (opened) return { uri: opened.uri, isDownload: true };
      return mediaOf(await findLinks({ wantsNew: isRetry }).catch(explainLock), savesData);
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
