import { signedOutCloseCode, type LiveEvent } from '@diwan/contract/events';
import type { WebSocket } from 'ws';
import { audienceOf } from '../access/audience';
import { viewerOf } from '../account/sessions';
import type { Services } from '../core/context';
import type { Signal } from '../core/signals';
import type { Viewer } from '../core/viewer';
import { readNotification } from '../notifications/feed';

interface Subscriber {
  socket: WebSocket;
  token: string;
}

const send = ({ socket }: Subscriber, event: LiveEvent): void => socket.send(JSON.stringify(event));

/** This process's open apps, and what each signal means to them. */
export class Hub {
  readonly #byUser = new Map<string, Set<Subscriber>>();

  constructor(private readonly services: Services) {}

  async join(subscriber: Subscriber): Promise<void> {
    const { socket } = subscriber;
    const viewer = await this.#stillSignedIn(subscriber);
    if (!viewer || socket.readyState !== socket.OPEN) return;
    const own = this.#byUser.get(viewer.id) ?? new Set();
    this.#byUser.set(viewer.id, own.add(subscriber));
    socket.once('close', () => {
      own.delete(subscriber);
      if (own.size === 0) this.#byUser.delete(viewer.id);
    });
    send(subscriber, { type: 'ready' });
  }

  async deliver(signal: Signal): Promise<void> {
    if (signal.type === 'changed') return this.#tellAudience(signal);
    for (const subscriber of this.#of(signal.user_id)) {
      const viewer = await this.#stillSignedIn(subscriber);
      if (viewer && signal.type === 'alert') {
        const context = { ...this.services, viewer, locale: viewer.locale };
        send(subscriber, {
          type: 'alert',
          notification: await readNotification(context, signal.id),
        });
      }
    }
  }

  async #tellAudience({ kind, id, sawBefore }: Signal & { type: 'changed' }): Promise<void> {
    if (this.#byUser.size === 0) return;
    const seeing = await audienceOf(this.services.db, kind, id, [...this.#byUser.keys()]);
    for (const userId of new Set([...seeing, ...sawBefore])) {
      this.#of(userId).forEach((subscriber) => send(subscriber, { type: 'changed', kind, id }));
    }
  }

  async #stillSignedIn({ socket, token }: Subscriber): Promise<Viewer | undefined> {
    const viewer = await viewerOf(this.services, token);
    if (!viewer) socket.close(signedOutCloseCode);
    return viewer;
  }

  #of(userId: string): Subscriber[] {
    return [...(this.#byUser.get(userId) ?? [])];
  }
}
