import { runAdmin } from '@fourte/server/admin/runAdmin';
import { createDevParts } from './createDevServer.js';
import { readDevEnvironment } from './environment.js';

await runAdmin('npm run dev:admin --', () => createDevParts(readDevEnvironment()));
