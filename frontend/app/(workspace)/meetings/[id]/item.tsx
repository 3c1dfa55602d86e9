import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ItemForm } from '@/components/meetings/ItemForm';
import { useOpenMeeting } from '@/hooks/meetings/useOpenMeeting';
import { t } from '@/locales';

export default function NewItemScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.addItem')} from={useOpenMeeting()}>
      {(meeting) => <ItemForm meeting={meeting} />}
    </LoadedScreen>
  );
}
