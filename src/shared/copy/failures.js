import { ReadableError } from '@/lib/ReadableError';

export const failures = {
  unexpected: 'That didn’t work. Please try again.',
  deviceFull: 'This device is out of space. Free some and try again.',
  notOnDevice: 'Offline. This will load when you’re back online.',
  readOnly: 'Offline. You can read what’s here, and send once you’re back.',
  screenNotLoaded: 'We couldn’t load this screen. Check your connection and try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is still here. Please try again.',
  },
};

/** What to tell a member about any error. */
export function describeFailure(error) {
  if (error instanceof ReadableError) return error.message;
  return error.name === 'QuotaExceededError' ? failures.deviceFull : failures.unexpected;
}
