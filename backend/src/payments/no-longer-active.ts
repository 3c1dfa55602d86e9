import type { LinkStatus } from '@diwan/contract/payment-links';
import type { Wording } from '@diwan/contract/wording';
import { Refusal } from '../core/refusal';

const reasons: Partial<Record<LinkStatus, Wording>> = {
  paid: { en: 'This link has already been paid.', ar: 'سبق دفع هذا الرابط.' },
  expired: { en: 'This link has expired.', ar: 'انتهت صلاحية هذا الرابط.' },
};

export const noLongerActive = (status: LinkStatus): Refusal =>
  new Refusal(
    'wrong_state',
    reasons[status] ?? { en: 'This link is no longer active.', ar: 'لم يعد هذا الرابط نشطًا.' },
  );
