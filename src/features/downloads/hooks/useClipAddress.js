import { isStored } from '@fourte/rules/plans/downloads';
import { clipNameOf, clipPathOf } from '../utils/downloadShelf';
import { useDownloads } from './useDownloads';
import { useStoredFile } from './useStoredFile';

/** The address of a move's clip: its copy, if any download brought it. Undefined while that opens. */
export function useClipAddress(clipUrl) {
  const clipName = clipUrl && clipNameOf(clipUrl);
  const holder = useDownloads()
    .filter(isStored)
    .find(({ clips }) => clips?.includes(clipName));
  const copy = useStoredFile(holder && clipPathOf(holder.localPath, clipName));
  return copy === null ? clipUrl : copy;
}
