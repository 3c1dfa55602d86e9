import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { Refusal } from '../core/refusal';

/** A file as it was sent, or one of the pictures drawn from it. */
export type Version = 'content' | 'thumbnail' | 'picture';

export interface OpenedFile {
  stream: Readable;
  size: number;
}

/** Puts a failure of the disk into words, and lets that of a source pass as it is. */
async function onDisk<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (cause) {
    if (!(cause instanceof Error && 'syscall' in cause)) throw cause;
    const refusal = new Refusal('storage_failed', {
      en: 'The server could not store the file. Try again, or tell your administrator.',
      ar: 'تعذّر على الخادم حفظ الملف. أعد المحاولة أو أبلغ مسؤول النظام.',
    });
    throw Object.assign(refusal, { cause, message: cause.message });
  }
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/**
 * Files under `DATA_DIR/files`, a folder for each key. One is put together in `incoming` and then
 * moved into place whole, so a crash leaves either all of it or only a stray to sweep.
 */
export class FileStorage {
  readonly #root: string;
  readonly #incoming: string;

  constructor(dataDir: string) {
    this.#root = join(dataDir, 'files');
    this.#incoming = join(this.#root, 'incoming');
  }

  /** Begins a new file, and removes what `work` has not kept by its end. */
  async staging<Result>(work: (key: string) => Promise<Result>): Promise<Result> {
    const key = randomUUID();
    const folder = join(this.#incoming, key);
    await onDisk(() => mkdir(folder, { recursive: true, mode: 0o700 }));
    return work(key).finally(() => rm(folder, { recursive: true, force: true }));
  }

  stagedPath(key: string, version: Version = 'content'): string {
    return join(this.#incoming, key, version);
  }

  /** Answers the size that was written. */
  stage(key: string, version: Version, source: Readable | Uint8Array): Promise<number> {
    const path = this.stagedPath(key, version);
    return onDisk(async () => {
      await writeFile(path, source);
      await flush(path);
      return (await stat(path)).size;
    });
  }

  /** Once this resolves, the file survives a power cut. */
  keep(key: string): Promise<void> {
    const folder = this.#folder(key);
    const shelf = dirname(folder);
    return onDisk(async () => {
      await mkdir(shelf, { recursive: true, mode: 0o700 });
      await rename(join(this.#incoming, key), folder);
      await Promise.all([folder, shelf, this.#root, dirname(this.#root)].map(flush));
    });
  }

  async read(key: string, version: Version): Promise<OpenedFile> {
    const handle = await open(join(this.#folder(key), version));
    return { size: (await handle.stat()).size, stream: handle.createReadStream() };
  }

  async has(key: string, version: Version): Promise<boolean> {
    return (await readdir(this.#folder(key))).includes(version);
  }

  remove(key: string): Promise<void> {
    return rm(this.#folder(key), { recursive: true, force: true });
  }

  /** Removes what a crash left half done. Another process may be at work on anything newer. */
  async removeStrays(olderThan: Date): Promise<void> {
    await mkdir(this.#incoming, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.#incoming)) {
      const path = join(this.#incoming, name);
      const found = await stat(path).catch(() => undefined);
      if (found && found.mtime < olderThan) await rm(path, { recursive: true, force: true });
    }
  }

  #folder(key: string): string {
    return join(this.#root, key.slice(0, 2), key);
  }
}
