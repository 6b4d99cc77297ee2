import path from 'node:path';
import { createInterface } from 'node:readline';
import { execaNode } from 'execa';
import { PROJECT_ROOT } from '../../dev/environment.js';

/** Runs one of the project's scripts with only these settings: its folder has no `.env` to add any. */
export const runScript = (script, environment, ...commandArguments) =>
  execaNode(path.join(PROJECT_ROOT, script), commandArguments, {
    cwd: import.meta.dirname,
    env: environment,
    extendEnv: false,
    nodeOptions: [],
    ipc: false,
    all: true,
    reject: false,
  });

export const runAdmin = (...rest) => runScript('server/admin/main.js', ...rest);

/** Waits for a running script to print a line that matches, and fails if it ends first. */
export const untilPrinted = (script, pattern) =>
  new Promise((resolve, reject) => {
    createInterface({ input: script.all }).on('line', (line) => pattern.test(line) && resolve());
    script.then(({ all }) => reject(new Error(`It never printed ${pattern}:\n${all}`)));
  });
