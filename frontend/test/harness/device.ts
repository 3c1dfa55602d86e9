import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { WebSocket } from 'ws';

/** What the phone would keep, for a test to look into. */
export const device = { keychain: new Map(), database: new Map(), connected: true };

export const networkWatchers = new Set();
const sockets = new Set();

/** Turns the phone's network off or on. A test's own API calls still get through. */
export function setNetwork(connected) {
  device.connected = connected;
  if (!connected) sockets.forEach((socket) => socket.terminate());
  networkWatchers.forEach((watcher) => watcher({ isConnected: connected }));
}

/** The app's HTTP client always passes a `Request`, and a test's callers never do. */
export const phoneFetch = (resource, options) =>
  device.connected || typeof resource === 'string'
    ? globalThis.nodeFetch(resource, options)
    : Promise.reject(new TypeError('fetch failed'));

export class PhoneSocket extends WebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.on('error', () => undefined).on('close', () => sockets.delete(this));
    if (!device.connected) this.terminate();
  }
}

/** React Native's form data takes a file as `{ uri, name, type }`. */
export class PhoneFormData extends FormData {
  append(field, value, ...rest) {
    if (!value?.uri) return super.append(field, value, ...rest);
    const bytes = readFileSync(fileURLToPath(value.uri));
    return super.append(field, new Blob([bytes], { type: value.type }), value.name);
  }
}
