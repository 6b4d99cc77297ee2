import { downloadFolder } from './downloadFolder';
import { openRecordStore } from './recordStore';
import { listStoreNames } from './storeNames';

const MEMBER_ID_IN_NAME = /^fourte-([\da-f-]{36})$/;

export const openMemberStore = (memberId) => openRecordStore(`fourte-${memberId}`);

export const downloadFolderOf = (memberId) => downloadFolder(`downloads-${memberId}`);

export const memberIdsOnDevice = async () =>
  (await listStoreNames()).flatMap((name) => name.match(MEMBER_ID_IN_NAME)?.[1] ?? []);
