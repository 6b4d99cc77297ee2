import path from 'node:path';
import { readEnvironment } from '@fourte/server/settings';

export const PROJECT_ROOT = path.join(import.meta.dirname, '..');

/** The environment, with a default for each setting that development can do without. */
export function readDevEnvironment() {
  const given = readEnvironment();
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/fourte',
    PUBLIC_URL: `http://localhost:${given.PORT ?? 4000}`,
    TOKEN_SECRET: 'a-secret-for-development-and-tests-only',
    MEDIA_DIR: path.join(PROJECT_ROOT, '.cache/media'),
    ...given,
  };
}
