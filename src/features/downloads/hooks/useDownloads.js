import { isStored } from '@fourte/rules/plans/downloads';
import { useMemo } from 'react';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { LIST_KEY } from '../utils/downloadShelf';

const NONE = [];

/** Her downloads in every state, in the order that she asked for them. */
export const useDownloads = () => useDeviceValue(LIST_KEY)[0] ?? NONE;

export const useDownload = (classId) =>
  useDownloads().find((download) => download.classId === classId);

/** The ids of the classes that are whole on this device. The Set changes only when they do. */
export function useDownloadedIds() {
  const stored = useDownloads().filter(isStored);
  const ids = JSON.stringify(stored.map(({ classId }) => classId));
  return useMemo(() => new Set(JSON.parse(ids)), [ids]);
}
