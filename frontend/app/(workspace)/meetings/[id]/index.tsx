import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { MeetingDetail } from '@/components/meetings/MeetingDetail';
import { useOpenMeeting } from '@/hooks/meetings/useOpenMeeting';
import { t } from '@/locales';

export default function MeetingScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.meeting')} from={useOpenMeeting()}>
      {(meeting) => <MeetingDetail meeting={meeting} />}
    </LoadedScreen>
  );
}
