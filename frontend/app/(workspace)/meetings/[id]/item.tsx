import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ItemForm } from '@/components/meetings/ItemForm';
import { Editing } from '@/components/shell/Editing';
import { useRouteMeeting } from '@/hooks/meetings/useRouteMeeting';
import { t } from '@/locales';

export default function NewItemScreen(): ReactElement {
  return (
    <LoadedScreen title={t('meetings.addItem')} from={useRouteMeeting()}>
      {(meeting) => (
        <Editing allowed={meeting.can.add_item}>
          <ItemForm meeting={meeting} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
