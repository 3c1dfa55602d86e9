import { accountRoutes } from '@diwan/contract/account';
import { notificationRoutes, type Notification } from '@diwan/contract/notifications';
import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { editPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

const feedKey = ['notification', 'list', {}] as const;
const unreadKey = ['notification', 'unread'] as const;

export const useFeed = (): PagedList<Notification> =>
  usePages(feedKey, (cursor, signal) =>
    call(notificationRoutes.list, { query: { cursor } }, { signal }),
  );

export const useUnreadCount = (): number =>
  useRead(unreadKey, async (signal) => {
    const feed = await call(notificationRoutes.list, { query: { limit: 1 } }, { signal });
    return feed.unread;
  }).data ?? 0;

/** Shows one alert or, without an id, all of them as read. */
function showAsRead(client: QueryClient, id?: string): void {
  editPages<Notification>(client, feedKey, (alerts) =>
    alerts.map((alert) => (!id || alert.id === id ? { ...alert, read: true } : alert)),
  );
  client.setQueryData<number>(unreadKey, (unread = 0) => (id ? Math.max(unread - 1, 0) : 0));
}

/** Quiet, since the record opens either way, offline too. */
export const useMarkRead = (): Writer<string, Notification> =>
  useWrite({
    kind: 'notification',
    quiet: true,
    send: (id: string) => call(notificationRoutes.markRead, { id }),
    instant: { topics: ['notification'], apply: showAsRead },
  });

export const useMarkAllRead = (): Writer<void, unknown> =>
  useWrite<void, unknown>({
    kind: 'notification',
    send: () => call(notificationRoutes.markAllRead, {}),
    instant: { topics: ['notification'], apply: (client) => showAsRead(client) },
  });

export const registerDevice = (push_token: string): Promise<unknown> =>
  call(accountRoutes.registerDevice, { body: { push_token, platform: Platform.OS } });
