// The part of expo-file-system's API that the app uses, over real files and real HTTP.
// As on Android, a failed download leaves part of its file, and one cancelled between reads never settles.
import fs from 'node:fs';
import path from 'node:path';

/** A test sets `document`, and may set `availableDiskSpace` and `beforeWrite(bytesWritten)`. */
export const Paths = { document: null, availableDiskSpace: Infinity, beforeWrite: null };

class Entry {
  constructor(parent, name) {
    this.name = name;
    this.uri = path.join(parent.uri ?? parent, name);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  static createDownloadTask = (url, file, { signal, onProgress }) => ({
    async downloadAsync() {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
      fs.writeFileSync(file.uri, '');
      for await (const chunk of response.body) {
        await Paths.beforeWrite?.(file.size);
        if (signal.aborted) await new Promise(() => {});
        fs.appendFileSync(file.uri, chunk);
        onProgress({ bytesWritten: file.size });
      }
      return file;
    },
  });
}

export class Directory extends Entry {
  create({ idempotent }) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri);
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}
