import { eventsPath, greeting, signedOutCloseCode } from '@diwan/contract/events';
import websocket from '@fastify/websocket';
import type { WebSocket } from 'ws';
import { withoutValues } from '../core/database/failures';
import type { Feature } from '../core/http/api';
import { Refusal } from '../core/refusal';
import type { Signal } from '../core/signals';
import { Hub } from './hub';

const GREETING_WAIT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const RECONNECT_CODE = 1012;

function tokenIn(message: string): string | undefined {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return undefined;
  }
}

/** Drops a socket whose phone has vanished without closing it. */
function watchPulse(socket: WebSocket): void {
  let answered = true;
  const pulse = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(pulse));
}

export const liveFeature: Feature = async ({ app, services }) => {
  const hub = new Hub(services);
  await app.register(websocket, { options: { maxPayload: 1024 } });

  app.get(eventsPath, { websocket: true, schema: { hide: true } }, (socket) => {
    const silence = setTimeout(() => socket.close(), GREETING_WAIT_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (message: Buffer) => {
      clearTimeout(silence);
      const token = tokenIn(message.toString());
      if (token === undefined) return socket.close(signedOutCloseCode);
      hub.join({ socket, token }).catch(() => socket.close(RECONNECT_CODE));
    });
    watchPulse(socket);
  });

  await services.db.listen({
    onMessage(payload) {
      hub.deliver(JSON.parse(payload) as Signal).catch((error: unknown) => {
        // A refusal only means that the record was hidden in the meantime.
        if (error instanceof Refusal) return;
        services.log.warn({ err: withoutValues(error) }, 'A live event was not delivered');
      });
    },
    // An app that reconnects reloads what it shows, which makes up for missed events.
    onGap: () => app.websocketServer.clients.forEach((socket) => socket.close(RECONNECT_CODE)),
  });
};
