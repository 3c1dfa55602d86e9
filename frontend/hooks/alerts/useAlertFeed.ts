import type { Notification } from '@diwan/contract/notifications';
import type { PagedList } from '@/components/kit/loadable';
import { useFeed, useMarkAllRead, useUnreadCount } from '@/data/notifications';
import { t } from '@/locales';
import { useOpenAlert } from './useOpenAlert';

const LARGEST_BADGE = 99;

interface AlertFeed {
  list: PagedList<Notification>;
  open: (alert: Notification) => void;
  /** Absent while nothing is unread. */
  markAllRead?: () => void;
}

export function useAlertFeed(): AlertFeed {
  const { mutate } = useMarkAllRead();
  return {
    list: useFeed(),
    open: useOpenAlert(),
    markAllRead: useUnreadCount() > 0 ? mutate : undefined,
  };
}

/** The Alerts tab's options while something is unread. */
export function useAlertBadge(): { tabBarBadge?: string; tabBarAccessibilityLabel?: string } {
  const count = useUnreadCount();
  if (count === 0) return {};
  return {
    tabBarBadge: count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : String(count),
    tabBarAccessibilityLabel: t('alerts.tabWithUnread', { count }),
  };
}
