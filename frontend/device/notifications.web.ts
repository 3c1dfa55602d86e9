import type { Notification } from '@diwan/contract/notifications';
import { EventEmitter } from 'eventemitter3';
import { t } from '@/locales';
import { newsToast } from '@/stores/toasts';

export { clearToasts as clearNotifications } from '@/stores/toasts';

const taps = new EventEmitter<{ tap: [Notification] }>();

/** A browser shows alerts as toasts, which need no permission. */
export const askToNotify = (): Promise<void> => Promise.resolve();

export function showNotification(alert: Notification): Promise<void> {
  newsToast(alert.title, { label: t('common.open'), onPress: () => taps.emit('tap', alert) });
  return Promise.resolve();
}

export function watchNotificationTaps(onTap: (alert: Notification) => void): () => void {
  taps.on('tap', onTap);
  return () => taps.off('tap', onTap);
}
