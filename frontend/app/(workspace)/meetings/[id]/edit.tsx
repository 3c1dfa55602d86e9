import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { MeetingEditor } from '@/components/meetings/MeetingForms';
import { Editing } from '@/components/shell/Editing';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function EditMeetingScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.edit')} from={useRouteMeeting()}>
      {(meeting) => (
        <Editing allowed={meeting.can.edit}>
          <MeetingEditor meeting={meeting} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
