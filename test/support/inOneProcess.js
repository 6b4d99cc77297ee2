// Runs one test file after another, as its parent names them. Loading the server anew for each takes as long as their tests.
import { once } from 'node:events';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

async function askForFile() {
  process.send('next');
  const [file] = await once(process, 'message');
  return file;
}

for (let file = await askForFile(); file; file = await askForFile()) {
  // The suite takes the file's tests and hooks.
  await describe(file, () => import(pathToFileURL(file)));
}
