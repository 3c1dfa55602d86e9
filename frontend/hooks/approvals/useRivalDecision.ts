import type { Approval } from '@diwan/contract/approvals';
import { useEffect } from 'react';
import { loadApproval } from '@/data/decisions';
import { liveEvents } from '@/data/live';
import { useInSight } from '@/data/useInSight';
import { useAccount } from '@/hooks/shell/useAccount';
import { isSignedIn } from '@/stores/session';
import { newsToast } from '@/stores/toasts';
import { decidedFirst } from './wording';

async function tellWhoDecided(gone: Pick<Approval, 'kind' | 'id'>, myId: string): Promise<void> {
  // A record that can no longer be read has nothing to tell.
  const record = await loadApproval(gone).catch(() => undefined);
  if (record?.decider && record.decider.id !== myId && isSignedIn(myId)) {
    newsToast(decidedFirst(record));
  }
}

/** When a row in sight leaves after a live change to its record, says whose decision took it. */
export function useRivalDecision(record: Approval): void {
  const { kind, id } = record;
  const announcedId = record.kind === 'expense' ? id : record.meeting_id;
  const myId = useAccount().id;
  const inSight = useInSight();
  useEffect(() => {
    if (!inSight) return undefined;
    let changed = false;
    const notice = (changedId: string): void => void (changed ||= changedId === announcedId);
    liveEvents.on('changed', notice);
    return () => {
      liveEvents.off('changed', notice);
      if (changed && isSignedIn(myId)) void tellWhoDecided({ kind, id }, myId);
    };
  }, [inSight, kind, id, announcedId, myId]);
}
