import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { execaNode } from 'execa';

const FOLDERS = ['test/server', 'test/rules'];

// One more than the cores, since each often waits for PostgreSQL. Its default 100 connections serve six.
const PROCESSES = Math.min(6, availableParallelism() + 1);

const filesIn = async (folder) => (await readdir(folder)).map((name) => `${folder}/${name}`);
const files = (await Promise.all(FOLDERS.map(filesIn)))
  .flat()
  .filter((file) => file.endsWith('.test.js'));
const waiting = [...files];

function runProcess() {
  const runner = execaNode('test/support/inOneProcess.js', {
    nodeOptions: ['--test-reporter=dot'],
    stdio: 'inherit',
    reject: false,
  });
  runner.on('message', () => runner.send(waiting.shift() ?? null));
  return runner;
}

const runs = await Promise.all(Array.from({ length: PROCESSES }, runProcess));
const hasFailed = runs.some(({ failed }) => failed);
console.log(hasFailed ? 'Some tests failed: see above.' : `All ${files.length} test files pass.`);
process.exitCode = Number(hasFailed);
