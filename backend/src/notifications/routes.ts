import { notificationRoutes } from '@diwan/contract/notifications';
import type { Feature } from '../core/http/api';
import { markRead, readFeed, readNotification } from './feed';

export const notificationsFeature: Feature = ({ route }) => {
  route(notificationRoutes.list, (context, { query }) => readFeed(context, query));
  route(notificationRoutes.markRead, async (context, { id }) => {
    await markRead(context, id);
    return readNotification(context, id);
  });
  route(notificationRoutes.markAllRead, async (context) => {
    await markRead(context);
    return { unread: 0 };
  });
};
