import { useEffect, useState } from 'react';
import { ReadableError } from '@/services/ReadableError';
import { classPath } from '@/shared/state/useCatalog';
import { useServices } from '@/shared/state/useServices';

function createClassSource({ api, lesson, download, draft }) {
  let opened;
  // The draft remembers the last address, so that a plan which lapses doesn't cut off a class under way.
  const remember = (videoUrl) => videoUrl && draft.change({ videoUrl });

  return {
    async findUri({ isRetry }) {
      if (download && !download.isLocked) {
        opened ??= await download.openVideo();
        return opened.uri;
      }
      if (!isRetry) remember(lesson.videoUrl);
      if (isRetry || !draft.current().videoUrl) {
        remember((await api.get(classPath(lesson.id))).videoUrl);
      }
      if (!draft.current().videoUrl) {
        throw new ReadableError('This class needs an active plan.', { code: 'plan_needed' });
      }
      return draft.current().videoUrl;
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
