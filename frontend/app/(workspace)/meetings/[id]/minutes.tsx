import type { ReactElement } from 'react';
import { FilePreview } from '@/components/files/FilePreview';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { minutesFile } from '@/hooks/meetings/useMinutes';
import { useOpenMeeting } from '@/hooks/meetings/useOpenMeeting';
import { t } from '@/locales';

export default function MinutesScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.meeting')} from={useOpenMeeting()}>
      {(meeting) => <FilePreview file={minutesFile(meeting)} />}
    </LoadedScreen>
  );
}
