import path from 'node:path';
import { readEnvironment } from '@fourte/server/settings';
import { buildWebApp } from './exportApp.js';
import { putInPlace } from './web/putInPlace.js';
import { writeAppLinks } from './web/writeAppLinks.js';

// Expo empties the folder that it builds in, and a server may be serving dist/.
const build = await buildWebApp({ output: '.cache/web' });
await writeAppLinks(build, readEnvironment());
await putInPlace(build, path.join(import.meta.dirname, '../dist'));
console.log('The web app is in dist/.');
