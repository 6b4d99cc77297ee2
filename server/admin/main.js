import { readParts } from '../readParts.js';
import { runAdmin } from './runAdmin.js';

await runAdmin('npm run admin --', readParts);
