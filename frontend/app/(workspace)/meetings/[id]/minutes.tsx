import type { ReactElement } from 'react';
import { FilePreview } from '@/components/files/FilePreview';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { minutesFile } from '@/hooks/meetings/useMinutes';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function MinutesScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.meeting')} from={useRouteMeeting()}>
      {(meeting) => <FilePreview file={minutesFile(meeting)} />}
    </LoadedScreen>
  );
}
