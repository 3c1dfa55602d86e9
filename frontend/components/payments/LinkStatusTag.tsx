import type { LinkStatus, PaymentLink } from '@diwan/contract/payment-links';
import type { ReactElement } from 'react';
import { Tag } from '@/components/kit/Chip';
import type { Tone } from '@/components/kit/tones';
import { t } from '@/locales';

const statusTones: Record<LinkStatus, Tone> = {
  active: 'warning',
  paid: 'primary',
  expired: 'neutral',
  cancelled: 'neutral',
  failed: 'error',
};

export function LinkStatusTag({ status }: Pick<PaymentLink, 'status'>): ReactElement {
  return <Tag tone={statusTones[status]} label={t(`payments.statuses.${status}`)} />;
}
