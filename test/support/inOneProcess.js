// Runs the test files that it is given in turn. Loading the server anew for each takes as long as their tests.
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

for (const file of process.argv.slice(2)) {
  // The suite takes the file's tests and hooks. The test around it keeps the file from loading before its turn.
  test(file, () => describe(file, () => import(pathToFileURL(file))));
}
