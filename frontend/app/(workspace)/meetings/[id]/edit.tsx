import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { MeetingEditor } from '@/components/meetings/MeetingForms';
import { useOpenMeeting } from '@/hooks/meetings/useOpenMeeting';
import { t } from '@/locales';

export default function EditMeetingScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.edit')} from={useOpenMeeting()}>
      {(meeting) => <MeetingEditor meeting={meeting} />}
    </LoadedScreen>
  );
}
