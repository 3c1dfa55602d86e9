import { alertKinds, type AlertType, type Notification } from '@diwan/contract/notifications';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useMarkRead } from '@/data/notifications';

const sections: Record<(typeof alertKinds)[AlertType], string> = {
  task: 'tasks',
  meeting: 'meetings',
  expense: 'expenses',
  payment_link: 'payment-links',
};

/** Opens an alert's record and marks the alert as read. */
export function useOpenAlert(): (alert: Notification) => void {
  const { mutate: markRead } = useMarkRead();
  return useCallback(
    ({ id, type, record_id, read }) => {
      if (!read) markRead(id);
      router.navigate(`/${sections[alertKinds[type]]}/${record_id}`);
    },
    [markRead],
  );
}
