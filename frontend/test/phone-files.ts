import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system's classes over a real folder, as far as the app uses them.

export const cacheFolder = fs.mkdtempSync(join(tmpdir(), 'diwan-phone-'));

class Entry {
  constructor(parent, ...names) {
    this.path = join(fileURLToPath(parent.uri ?? parent), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = basename(this.path);
    this.extension = extname(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create = () => fs.mkdirSync(dirname(this.path), { recursive: true });
  write = (bytes) => fs.writeFileSync(this.path, bytes);
  delete = () => fs.rmSync(this.path, { recursive: true });
}

const cache = new Entry(pathToFileURL(cacheFolder).href);

export const expoFileSystem = { File: Entry, Directory: Entry, Paths: { cache } };

/** Puts a file where a picker leaves its copy, and answers its address. */
export function pickerCopy(path, bytes) {
  const copy = new Entry(cache, path);
  copy.create();
  copy.write(bytes);
  return copy.uri;
}

export const cachedFiles = () =>
  fs.readdirSync(cacheFolder, { recursive: true }).filter((path) => extname(path));
