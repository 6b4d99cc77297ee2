import { readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { execa } from 'execa';
import { exportDevWebApp } from './exportApp.js';

// Each file has a server with its own connections, and PostgreSQL allows 100 by default.
const FILES_AT_ONCE = Math.min(3, availableParallelism());

async function run(command, ...args) {
  const { exitCode } = await execa(command, args, {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

// `npm test -- player sync` skips the lint and runs only the test files whose paths hold those words.
const words = process.argv.slice(2);
const files = (await readdir('test', { recursive: true }))
  .map((file) => `test/${file}`)
  .filter((file) => words.length === 0 || words.some((word) => file.includes(word)));
const phoneTests = files.filter((file) => file.endsWith('.test.jsx'));
const nodeTests = files.filter((file) => file.endsWith('.test.js'));

if (phoneTests.length + nodeTests.length === 0) {
  console.error(`No test file’s path holds "${words.join('" or "')}".`);
  process.exit(1);
}
if (words.length === 0) await run('npm', 'run', 'lint');
if (phoneTests.length > 0) await run('jest', ...phoneTests);
if (nodeTests.some((file) => file.includes('acceptance'))) await exportDevWebApp();
if (nodeTests.length > 0) {
  await run(
    'node',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    ...nodeTests,
  );
}
