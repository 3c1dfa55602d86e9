import type { Approval } from '@diwan/contract/approvals';
import { useQueryClient } from '@tanstack/react-query';
import { decide, type Ruling } from '@/data/decisions';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { ask } from '@/stores/questions';
import { isSignedIn } from '@/stores/session';
import { toast } from '@/stores/toasts';
import { pauseTaps } from './useTapPause';
import { decidedFirst, titleOf } from './wording';

export interface DecisionActions {
  approve: () => void;
  /** Resolves to whether the server answered without refusing. */
  reject: (reason?: string | null) => Promise<boolean>;
  reset: () => void;
}

/** A decided row unmounts at once, so all that follows hangs on the promise and not on the row. */
export function useDecision(record: Approval): DecisionActions {
  const me = useAccount();
  const client = useQueryClient();

  async function rule(ruling: Ruling): Promise<boolean> {
    pauseTaps();
    // The write itself says why it failed.
    const outcome = await decide(client, ruling, me).catch(() => undefined);
    if (!outcome || !isSignedIn(me.id)) return false;

    const { record: after, tooLate } = outcome;
    // Undo brings back the row as it was, at the version that this decision made.
    const undone = { ...ruling.record, ...('version' in after && { version: after.version }) };
    const undo = {
      label: t('common.undo'),
      onPress: () => void rule({ record: undone, verdict: 'reset' }),
    };
    if (tooLate) toast(decidedFirst(after));
    else
      toast(t(`approvals.done.${after.kind}.${after.status}`), after.can.reset ? undo : undefined);
    return true;
  }

  async function confirm(verdict: 'approve' | 'reset'): Promise<void> {
    const agreed = await ask({
      title: t(`approvals.confirm.${verdict}.title`),
      message: t(`approvals.confirm.${verdict}.message`, { what: titleOf(record) }),
      confirmLabel: t(`approvals.${verdict}`),
    });
    if (agreed) await rule({ record, verdict });
  }

  return {
    approve: () =>
      void (record.can.undo ? rule({ record, verdict: 'approve' }) : confirm('approve')),
    reject: (reason) => rule({ record, verdict: 'reject', reason }),
    reset: () => void confirm('reset'),
  };
}
