import { notificationRoutes, type Notification } from '@diwan/contract/notifications';
import { askToNotify, showNotification, watchNotificationTaps } from '@/device/notifications';
import { call } from './http';
import { liveEvents } from './live';

type Listener = (alert: Notification) => void;

/** How alerts reach this device. The listening methods answer with the way to stop. */
export interface PushChannel {
  /** Asks for permission, and answers with the vendor's token for this device, if there is one. */
  register(): Promise<string | null>;
  /** Shows each new alert once, and calls back with it. */
  onReceive(listener: Listener): () => void;
  /** Calls back when a shown alert is tapped, also if that tap started the app. */
  onOpen(listener: Listener): () => void;
}

const POLL_MS = 30_000;

/** Hears alerts on the live connection, and polls the feed while that is down. */
function watchFeed(onAlert: Listener): () => void {
  const stopped = new AbortController();
  const raised = new Set<string>();
  let live = false;
  // What was in the feed at the start shows on the badge, and is not raised.
  let newestAtStart: number | undefined;

  function raise(alert: Notification): void {
    if (alert.read || raised.has(alert.id)) return;
    raised.add(alert.id);
    onAlert(alert);
  }

  async function poll(): Promise<void> {
    // The next poll or connection makes up for one that fails.
    const feed = await call(notificationRoutes.list, {}, { signal: stopped.signal }).catch(
      () => undefined,
    );
    if (!feed || stopped.signal.aborted) return;
    const timeOf = (alert?: Notification): number => (alert ? Date.parse(alert.created_at) : 0);
    const since = (newestAtStart ??= timeOf(feed.items[0]));
    feed.items
      .filter((alert) => timeOf(alert) > since)
      .reverse()
      .forEach(raise);
  }

  function onReady(): void {
    live = true;
    void poll();
  }

  function onLost(): void {
    live = false;
  }

  liveEvents.on('alert', raise).on('ready', onReady).on('lost', onLost);
  const polling = setInterval(() => live || void poll(), POLL_MS);
  void poll();
  return () => {
    stopped.abort();
    clearInterval(polling);
    liveEvents.off('alert', raise).off('ready', onReady).off('lost', onLost);
  };
}

/** The local channel: it needs no vendor, so it has no token and works while the app runs. */
export const pushChannel: PushChannel = {
  register: () => askToNotify().then(() => null),
  onReceive: (listener) =>
    watchFeed((alert) => {
      listener(alert);
      void showNotification(alert);
    }),
  onOpen: watchNotificationTaps,
};
