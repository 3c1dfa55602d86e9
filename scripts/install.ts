import { statSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './shell';

// This runs in a fresh clone, so it imports no package.

const changedAt = (path: string): number =>
  statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

// npm writes this file last, so an interrupted install leaves none.
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  console.log('Installing packages. The first time takes a minute or two.');
  const command = installedAt ? 'install --no-save' : 'ci';
  run(`npm ${command} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=warn`);
}
