import { resolve } from 'node:path';
import { root, run } from './shell';

// `prepare` is the one hook that npm runs both for `npm pack` and for an install from a git URL.
// It also runs after every install inside the checkout, where no package is wanted.
const { npm_command: command = '', npm_config_local_prefix: project = root } = process.env;
const installingHere = ['install', 'ci'].includes(command) && resolve(project) === resolve(root);

if (!installingHere) {
  // `npm pack` prints the archive's name, and nothing else belongs on its standard output.
  run('npm run -s build:web >&2');
  run('npx tsdown >&2');
}
