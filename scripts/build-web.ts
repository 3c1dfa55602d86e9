import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { environment, frontend, root, run } from './shell';

const output = join(frontend, 'dist');
const stamp = join(output, '.sources');
const notSources = /^(\..*|node_modules|dist|test|ios|android|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

async function filesIn(folder: string, leaveOut?: RegExp): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const found = entries
    .filter(({ name }) => !leaveOut?.test(name))
    .map(async (entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, leaveOut) : [path];
    });
  return (await Promise.all(found)).flat().sort();
}

async function fingerprintOfSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const file of [
    join(root, 'package-lock.json'),
    ...(await filesIn(join(root, 'contract/src'))),
    ...(await filesIn(frontend, notSources)),
  ]) {
    hash.update(relative(root, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** The server sends these twins as they are, and so compresses nothing for each visitor. */
async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

const sources = await fingerprintOfSources();
if (!existsSync(stamp) || (await readFile(stamp, 'utf8')) !== sources) {
  console.log('Building the web app. The first time takes about a minute.');
  Object.assign(environment, { WEB_BASE_PATH: '/app' });
  run('npx expo export --platform web', frontend);
  const built = await filesIn(output);
  await Promise.all(
    built.filter((file) => /\.(m?js|css|html|ttf|wasm)$/.test(file)).map(precompress),
  );
  await writeFile(stamp, sources);
}
