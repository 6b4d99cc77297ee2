import { useEffect, useState } from 'react';
import { ReadableError } from '@/services/ReadableError';
import { reportProblem } from '@/services/reportProblem';
import { classPath } from '@/shared/state/useCatalog';
import { useServices } from '@/shared/state/useServices';

function createClassSource({ api, lesson, openDownload, draft }) {
  let opened;
  // The draft remembers the last address, so that a plan which lapses doesn't cut off a class under way.
  const remember = (videoUrl) => videoUrl && draft.change({ videoUrl });

  async function findStream(isRetry) {
    if (!isRetry) remember(lesson.videoUrl);
    if (isRetry || !draft.current().videoUrl) {
      remember((await api.get(classPath(lesson.id))).videoUrl);
    }
    if (draft.current().videoUrl) return draft.current().videoUrl;
    throw new ReadableError('This class needs an active plan.', { code: 'plan_needed' });
  }

  return {
    async findUri({ isRetry }) {
      opened?.release();
      // A download that has gone missing is streamed instead.
      opened = await openDownload?.().catch(reportProblem);
      return opened?.uri ?? findStream(isRetry);
    },
    release: () => opened?.release(),
  };
}

/** Returns `findUri` for a class: its download if she has one, and otherwise its signed address. */
export function useClassSource(parts) {
  const { api } = useServices();
  const [source] = useState(() => createClassSource({ api, ...parts }));
  useEffect(() => source.release, [source]);
  return source.findUri;
}
