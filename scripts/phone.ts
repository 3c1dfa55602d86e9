import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { environment, frontend, root } from './shell';

function lanAddress(): string | undefined {
  const virtual = /^(docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (virtual.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const address = process.env.LAN_ADDRESS ?? lanAddress();
if (!address) {
  console.error('This computer is on no network. Join the phone’s, or set LAN_ADDRESS.');
  process.exit(1);
}
const url = `http://${address}:${process.env.PORT ?? 4000}`;
console.log(`Phones will call ${url}. If that address is wrong, set LAN_ADDRESS.`);
console.log('Anyone on this network can sign in to the demo while it runs.');

const backend = spawn(process.execPath, ['--import', 'tsx', 'backend/src/cli.ts', 'demo'], {
  cwd: root,
  env: { ...environment, HOST: '0.0.0.0', PUBLIC_URL: url, MALLOC_ARENA_MAX: '2' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expoCli = createRequire(`${frontend}/`).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', '--dev-client', ...process.argv.slice(2)], {
  cwd: frontend,
  env: { ...environment, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  stdio: 'inherit',
});

const children = [backend, expo];
const stopBoth = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
await Promise.race(children.map((child) => once(child, 'exit')));
process.exitCode = backend.exitCode ?? expo.exitCode ?? 0;
stopBoth();
