import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { MeetingEditor } from '@/components/meetings/MeetingForms';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function EditMeetingScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.edit')} from={useRouteMeeting()}>
      {(meeting) => <MeetingEditor meeting={meeting} />}
    </LoadedScreen>
  );
}
