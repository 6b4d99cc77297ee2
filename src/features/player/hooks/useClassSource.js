import { mayFinishDownload } from '@fourte/rules/workouts/workoutDraft';
import { useEffect, useState } from 'react';
import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { classPath } from '@/shared/state/useCatalog';
import { useServices } from '@/shared/state/useServices';

const expiryOf = (signedUrl) => Number(new URL(signedUrl).searchParams.get('expires'));

function createClassSource({ api, clock, lesson, download, draft }) {
  let opened;
  // The draft remembers the last address, so that a plan which lapses doesn't cut off a class under way.
  const remember = (videoUrl) => videoUrl && draft.change({ videoUrl });

  async function findStream(isRetry) {
    if (!isRetry) remember(lesson.videoUrl);
    const known = draft.current().videoUrl;
    const isGood = known && expiryOf(known) > clock.now();
    if (isGood && !isRetry) return known;
    const { videoUrl } = await api.get(classPath(lesson.id));
    remember(videoUrl);
    if (videoUrl || isGood) return videoUrl ?? known;
    throw new ReadableError('This class needs an active plan.', { code: 'plan_needed' });
  }

  async function openDownload() {
    if (!download.isLocked) draft.change({ unlockedAt: clock.now() });
    return mayFinishDownload(draft.current(), clock.now()) ? download.openVideo() : null;
  }

  return {
    async findUri({ isRetry }) {
      opened?.release();
      // A download that has gone missing is streamed instead.
      opened = download && (await openDownload().catch(reportProblem));
      return opened?.uri ?? findStream(isRetry);
    },
    release: () => opened?.release(),
  };
}

/** Returns `findUri` for a class: its download if she has one, and otherwise its signed address. */
export function useClassSource(parts) {
  const { api, clock } = useServices();
  const [source] = useState(() => createClassSource({ api, clock, ...parts }));
  useEffect(() => source.release, [source]);
  return source.findUri;
}
