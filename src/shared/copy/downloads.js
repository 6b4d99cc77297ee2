import { DAY_MS } from '@fourte/rules/basics/days';
import { MAX_DOWNLOAD_BYTES, MAX_DOWNLOADS } from '@fourte/rules/plans/downloads';
import { LICENSE_MS } from '@fourte/rules/plans/entitlement';
import { MAX_PLAYED_HOURS } from '@fourte/rules/plans/license';
import { formatBytes } from '../utils/format';
import { failures } from './failures';

const CONNECT = 'Connect once to unlock your downloads.';

export const downloadsCopy = {
  empty: {
    title: 'No downloads yet',
    message: 'Tap Download on any class, and it will play wherever you are, with no connection.',
  },
  needsPlan: {
    title: 'Train anywhere',
    message: `With a plan, you can keep up to ${MAX_DOWNLOADS} classes on this device and play them with no connection.`,
  },
  offline: 'Offline. Workouts you log now will sync when you’re back.',
  needsConnection: 'You’re offline. Connect to download.',
  cannotSave: 'This browser can’t keep classes. Update it, or download in the Fourte app.',
  interrupted: 'The download stopped. Check your connection and try again.',
  lost: 'This class is no longer on this device.',
  shortage: {
    tooMany: `You can keep ${MAX_DOWNLOADS} classes on this device. Remove one to make room.`,
    tooLarge: `Downloads can take up to ${formatBytes(MAX_DOWNLOAD_BYTES)}. Remove a class to make room.`,
    deviceFull: failures.deviceFull,
  },
  locked: {
    lapsed: 'Your plan has ended. Your downloads are still here, and unlock when you renew.',
    expired: `By this device’s clock, it’s been ${LICENSE_MS / DAY_MS} days since you were online. ${CONNECT}`,
    setBack: `This device’s clock keeps going back, so we can’t tell how long you’ve been offline. ${CONNECT}`,
    overplayed: `You’ve played ${MAX_PLAYED_HOURS} hours of classes since you were online. ${CONNECT}`,
  },
};
