import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { environment, frontend, root } from './shell';
import { exportForWeb, filesIn } from './web-export';

const stamp = join(frontend, 'dist/.sources');
const notSources = /^(\..*|node_modules|dist|test|ios|android|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

async function fingerprintOfSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const file of [
    join(root, 'package-lock.json'),
    join(root, 'scripts/web-export.ts'),
    ...(await filesIn(join(root, 'contract/src'))),
    ...(await filesIn(frontend, notSources)),
  ]) {
    hash.update(relative(root, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

const sources = await fingerprintOfSources();
if (!existsSync(stamp) || (await readFile(stamp, 'utf8')) !== sources) {
  console.log('Building the web app. The first time takes about a minute.');
  Object.assign(environment, { WEB_BASE_PATH: '/app' });
  await exportForWeb(frontend);
  await writeFile(stamp, sources);
}
