import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ItemForm } from '@/components/meetings/ItemForm';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function NewItemScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.addItem')} from={useRouteMeeting()}>
      {(meeting) => <ItemForm meeting={meeting} />}
    </LoadedScreen>
  );
}
