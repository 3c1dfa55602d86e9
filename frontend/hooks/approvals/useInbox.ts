import { approvalKinds, type Approval, type ApprovalKind } from '@diwan/contract/approvals';
import { useState } from 'react';
import type { Choice } from '@/components/kit/Chip';
import type { PagedList } from '@/components/kit/loadable';
import { useApprovals } from '@/data/approvals';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

type Kind = ApprovalKind | undefined;

interface Inbox {
  list: PagedList<Approval>;
  /** Absent for someone who only ever decides one kind. */
  filter: { tabs: Choice<Kind>[]; value: Kind; onChange: (kind: Kind) => void } | false;
  emptyMessage: string;
}

export function useInbox(): Inbox {
  const [kind, setKind] = useState<Kind>();
  return {
    list: useApprovals({ kind }),
    filter: useAccount().can.decide_expenses && {
      tabs: [undefined, ...approvalKinds].map((value) => ({
        value,
        label: value ? t(`approvals.kinds.${value}`) : t('common.all'),
      })),
      value: kind,
      onChange: setKind,
    },
    emptyMessage: t(`approvals.empty.${kind ?? 'all'}`),
  };
}
