import { execa } from 'execa';
import { SetupError } from '../../settings.js';

// Only real containers: a playlist with a video's name could make ffmpeg read other files.
const CONTAINERS = 'mov,matroska,mpegts,avi,mxf';

export const FFMPEG_ADVICE = 'Install ffmpeg with its ffprobe, or set FFMPEG_PATH to it.';

export class NoFfmpegError extends SetupError {
  constructor() {
    super(`ffmpeg wasn’t found. ${FFMPEG_ADVICE}`);
  }
}

/** ffmpeg ran and gave up. The message is its own reason. */
export class FfmpegError extends Error {}

export const inputOf = (file) => ['-format_whitelist', CONTAINERS, '-i', `file:${file}`];

function explain(error) {
  if (error.code === 'ENOENT' || error.code === 'EACCES') return new NoFfmpegError();
  const lastLines = String(error.stderr).trim().split('\n').slice(-2);
  const reason = lastLines.map((line) => line.replace(/^(\[.*?\] |file:.*: )+/, '')).join('; ');
  return new FfmpegError(reason || `it ended with ${error.signal ?? `code ${error.exitCode}`}`);
}

const ffprobeBeside = (ffmpegPath) => ffmpegPath.replace(/ffmpeg(?=[^/\\]*$)/i, 'ffprobe');

/** The system's ffmpeg and ffprobe. Nothing is run until it is asked for. */
export function createFfmpeg({ ffmpegPath = 'ffmpeg' }) {
  return {
    /** Resolves to what ffprobe reports. */
    async probe(options) {
      const probing = execa(ffprobeBeside(ffmpegPath), ['-v', 'error', '-of', 'json', ...options]);
      const { stdout } = await probing.catch((error) => Promise.reject(explain(error)));
      return JSON.parse(stdout);
    },

    /** `onSeconds` hears twice a second how much of the output is written. */
    async run(options, { cwd, signal, onSeconds } = {}) {
      const quiet = ['-nostdin', '-nostats', '-v', 'error', '-progress', 'pipe:1'];
      const running = execa(ffmpegPath, [...quiet, ...options.map(String)], {
        cwd,
        cancelSignal: signal,
        killSignal: 'SIGKILL',
        buffer: { stdout: false },
      });
      try {
        for await (const line of running) {
          const [, microseconds] = /^out_time_us=(\d+)/.exec(line) ?? [];
          if (microseconds) onSeconds?.(microseconds / 1e6);
        }
      } catch (error) {
        signal?.throwIfAborted();
        throw explain(error);
      }
    },
  };
}
