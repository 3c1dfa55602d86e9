import type { MeetingStatus } from '@diwan/contract/meetings';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Tag } from '@/components/kit/Chip';
import { t } from '@/locales';
import { shortDate } from '@/locales/format';

export const heldAt = (instant: string, dayOf = shortDate): string =>
  dayOf(instant) + t('common.comma') + dayjs(instant).format('HH:mm');

export function StatusTag({ status }: { status: MeetingStatus }): ReactElement {
  const tone = status === 'sent' ? 'primary' : 'tertiary';
  return <Tag tone={tone} label={t(`meetings.statuses.${status}`)} />;
}
