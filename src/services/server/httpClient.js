import { ReadableError } from '@/lib/ReadableError';
import { serverReach } from './serverReach';

const DEFAULTS = {
  timeout: 30_000,
  // Strict parsing, so that a Wi-Fi login page is never taken for a reply.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
};

function toReadableError(cause) {
  const refusal = cause.response?.data?.error;
  if (refusal?.message) {
    return new ReadableError(refusal.message, { ...refusal, status: cause.response.status });
  }
  return new ReadableError('We can’t reach Fourte. Check your connection and try again.', {
    code: 'unreachable',
    cause,
  });
}

/** Returns `send(axiosConfig)`, which resolves to the reply's body or throws a ReadableError. */
export function createHttpClient(baseURL) {
  return async (config) => {
    try {
      // The first screen draws from the device, so it shouldn't wait for the network library.
      const { default: axios } = await import('axios');
      const { data } = await axios.request({ ...DEFAULTS, baseURL, ...config });
      serverReach.note(true);
      return data;
    } catch (cause) {
      const error = toReadableError(cause);
      serverReach.note(error.code !== 'unreachable');
      throw error;
    }
  };
}
