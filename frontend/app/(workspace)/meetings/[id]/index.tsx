import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { MeetingDetail } from '@/components/meetings/MeetingDetail';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function MeetingScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.meeting')} from={useRouteMeeting()}>
      {(meeting) => <MeetingDetail meeting={meeting} />}
    </LoadedScreen>
  );
}
