import { eventsPath, signedOutCloseCode, type LiveEvent } from '@diwan/contract/events';
import type { Notification } from '@diwan/contract/notifications';
import type { QueryClient } from '@tanstack/react-query';
import { EventEmitter } from 'eventemitter3';
import { watchForeground } from '@/device/foreground';
import { serverUrl } from '@/device/server-address';
import { useConnection } from '@/stores/connection';
import { currentSession, dropSession } from '@/stores/session';
import { noteChange } from './changes';
import { isCacheKey } from './http';
import { probeServer } from './reachability';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

/** Events may be missed from `lost` until the next `ready`. */
export const liveEvents = new EventEmitter<{
  alert: [Notification];
  changed: [id: string];
  ready: [];
  lost: [];
}>();

function handle(client: QueryClient, event: LiveEvent): void {
  if (event.type === 'changed') {
    liveEvents.emit('changed', event.id);
    noteChange(client, event.kind);
  } else if (event.type === 'alert') {
    noteChange(client, 'notification');
    liveEvents.emit('alert', event.notification);
  } else {
    noteChange(client);
    liveEvents.emit('ready');
  }
}

/** Keeps the cache current until the returned function is called. */
export function connectLive(client: QueryClient, token: string): () => void {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_RETRY_MS;

  function disconnect(): void {
    clearTimeout(retry);
    if (socket) Object.assign(socket, { onclose: null, onmessage: null }).close();
  }

  function connect(): void {
    disconnect();
    liveEvents.emit('lost');
    const opened = (socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + eventsPath));
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }: MessageEvent<string>) => {
      wait = FIRST_RETRY_MS;
      handle(client, JSON.parse(data) as LiveEvent);
    };
    opened.onclose = ({ code }) => {
      if (code === signedOutCloseCode) {
        if (currentSession()?.token === token) void dropSession(isCacheKey);
        return;
      }
      liveEvents.emit('lost');
      probeServer();
      retry = setTimeout(connect, wait * (1 + Math.random()));
      wait = Math.min(wait * 2, LAST_RETRY_MS);
    };
  }

  connect();
  // A socket can die unnoticed while the phone sleeps or changes network.
  const stops = [
    disconnect,
    watchForeground((inFront) => inFront && connect()),
    useConnection.subscribe(({ online }) => online && connect()),
  ];
  return () => stops.forEach((stop) => stop());
}
