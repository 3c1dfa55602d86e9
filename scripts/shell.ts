import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));
export const frontend = fileURLToPath(new URL('../frontend', import.meta.url));

/** Expo needs no account and no network for anything that we ask of it. */
export const environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

/** Runs a command line with its output shown, and says whether it succeeded. */
export function succeeds(command: string, cwd = root): boolean {
  const { status, signal } = spawnSync(command, {
    cwd,
    env: environment,
    shell: true,
    stdio: 'inherit',
  });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

export function run(command: string, cwd = root): void {
  if (succeeds(command, cwd)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
