import { notification, type Notification } from '@diwan/contract/notifications';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/locales';

const channelId = 'alerts';

export async function askToNotify(): Promise<void> {
  // Without a handler, nothing shows while the app is in front.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Android offers the permission only to an app that has a channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, {
      name: t('common.tabs.alerts'),
      importance: AndroidImportance.HIGH,
    });
  }
  // Android reports "denied" even before it has asked, so the status cannot decide this.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}

export async function showNotification(alert: Notification): Promise<void> {
  if (!(await getPermissionsAsync()).granted) return;
  await scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: t(`alerts.types.${alert.type}.name`), body: alert.title, data: alert },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
}

/** Calls back for each tap, starting with the one that launched the app. */
export function watchNotificationTaps(onTap: (alert: Notification) => void): () => void {
  let handled: string | undefined;
  function handle(response: NotificationResponse | null): void {
    const { data: alert } = notification.safeParse(response?.notification.request.content.data);
    // The launching tap can arrive both ways.
    if (!alert || alert.id === handled) return;
    handled = alert.id;
    clearLastNotificationResponse();
    onTap(alert);
  }
  const listening = addNotificationResponseReceivedListener(handle);
  handle(getLastNotificationResponse());
  return () => listening.remove();
}

export const clearNotifications = (): void => void dismissAllNotificationsAsync();
