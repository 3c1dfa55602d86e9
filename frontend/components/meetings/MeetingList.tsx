import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/kit/AddButton';
import { RecordList } from '@/components/kit/RecordList';
import { useMeetingList } from '@/hooks/meetings/useMeetingList';
import { t } from '@/locales';
import { MeetingRow } from './MeetingRow';

export function MeetingList({ projectId }: { projectId?: string }): ReactElement {
  const { list, add } = useMeetingList(projectId);
  return (
    <View className="flex-1">
      <RecordList
        list={list}
        renderItem={(meeting) => <MeetingRow meeting={meeting} withProject={!projectId} />}
        empty={{ icon: CalendarClock, message: t('meetings.empty'), action: add }}
      />
      {add && <AddButton {...add} />}
    </View>
  );
}
