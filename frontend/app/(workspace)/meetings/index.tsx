import type { ReactElement } from 'react';
import { Screen } from '@/components/kit/Screen';
import { MeetingList } from '@/components/meetings/MeetingList';
import { t } from '@/locales';

export default function MeetingsScreen(): ReactElement {
  return (
    <Screen title={t('meetings.title')}>
      <MeetingList />
    </Screen>
  );
}
