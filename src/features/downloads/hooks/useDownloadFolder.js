import { useMemo } from 'react';
import { useMemberData } from '@/shared/state/useMemberData';
import { downloadFolderOf } from '@/storage/memberStorage';

export function useDownloadFolder() {
  const { memberId } = useMemberData();
  return useMemo(() => downloadFolderOf(memberId), [memberId]);
}
