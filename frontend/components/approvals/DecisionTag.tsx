import type { DecisionStatus } from '@diwan/contract/decisions';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Tag } from '@/components/kit/Chip';
import { t } from '@/locales';

const looks = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'primary', icon: Check },
  rejected: { tone: 'error', icon: X },
} as const;

export function DecisionTag({ status }: { status: DecisionStatus }): ReactElement {
  return <Tag {...looks[status]} label={t(`approvals.statuses.${status}`)} />;
}
