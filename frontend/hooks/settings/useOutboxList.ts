import type { Outbox } from '@diwan/contract/demo';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { PagedList } from '@/components/kit/loadable';
import { useOutbox } from '@/data/outbox';

export type Tray = keyof Outbox;
export type SentMessage = Outbox['sms'][number] & Partial<Outbox['mails'][number]> & { id: string };

interface OutboxList {
  tray: Tray;
  onTray: (tray: Tray) => void;
  /** Newest first. */
  list: PagedList<SentMessage>;
}

export function useOutboxList(): OutboxList {
  const [tray, onTray] = useState<Tray>('mails');
  const { data, ...outbox } = useOutbox();
  const { reload } = outbox;
  // No live event tells of sent mail, so each visit reads it afresh.
  useFocusEffect(useCallback(() => void reload(), [reload]));
  const messages = data?.[tray].map((sent, index) => ({ ...sent, id: `${tray}.${index}` }));
  return {
    tray,
    onTray,
    list: {
      ...outbox,
      data: messages?.reverse(),
      hasMore: false,
      loadingMore: false,
      loadMore: () => undefined,
    },
  };
}
