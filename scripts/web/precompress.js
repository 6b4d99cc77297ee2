import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn } from './filesIn.js';

const COMPRESSIBLE = /\.(html|js|css|ico|webmanifest)$/;

/** Writes a .br and a .gz beside each text file. `quick` gives up some bytes to save seconds. */
export async function precompress(folder, { quick } = {}) {
  const quality = quick ? 4 : constants.BROTLI_MAX_QUALITY;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  const level = constants.Z_BEST_COMPRESSION;
  await Promise.all(
    (await filesIn(folder, COMPRESSIBLE)).map(async ({ file }) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level }));
    }),
  );
}
