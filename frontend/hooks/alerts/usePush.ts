import { alertKinds } from '@diwan/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { noteChange } from '@/data/changes';
import { registerDevice } from '@/data/notifications';
import { pushChannel } from '@/data/push';
import { clearNotifications } from '@/device/notifications';
import { useConnection } from '@/stores/connection';
import { isSignedIn } from '@/stores/session';
import { useOpenAlert } from './useOpenAlert';

/** Connects the push channel for as long as this person is signed in. */
export function usePush(userId: string): void {
  const client = useQueryClient();
  const open = useOpenAlert();
  const online = useConnection((state) => state.online);

  const [token, setToken] = useState<string | null>(null);
  useEffect(() => void pushChannel.register().then(setToken), []);
  // If this fails, it is sent again when the connection returns or the app next starts.
  useEffect(() => {
    if (token && online) registerDevice(token).catch(() => undefined);
  }, [token, online]);

  useEffect(
    () =>
      pushChannel.onReceive((alert) => {
        noteChange(client, 'notification');
        noteChange(client, alertKinds[alert.type]);
      }),
    [client],
  );

  useEffect(
    () => pushChannel.onOpen((alert) => alert.user_id === userId && open(alert)),
    [open, userId],
  );

  // The next person at this device must not read them.
  useEffect(
    () => () => {
      if (!isSignedIn(userId)) clearNotifications();
    },
    [userId],
  );
}
