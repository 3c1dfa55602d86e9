import type { Meeting } from '@diwan/contract/meetings';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '@/components/kit/Button';
import { Prompt } from '@/components/kit/Prompt';
import { Screen } from '@/components/kit/Screen';
import { SectionHeader } from '@/components/kit/SectionHeader';
import { Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { useSending } from '@/hooks/meetings/useMinutes';
import { t } from '@/locales';
import { ItemCard } from './ItemCard';
import { MeetingHeading } from './MeetingHeading';

function FinalizeBar({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { send, obstacle, ...state } = useSending(meeting);
  if (!meeting.can.finalize_when_decided) return null;
  return (
    <View className="gap-2 border-t border-outline-variant px-4 py-3">
      {obstacle && (
        <Text variant="note" color="onSurfaceVariant" align="center" aria-live="polite">
          {obstacle}
        </Text>
      )}
      <Button
        icon={Send}
        label={t(meeting.status === 'sent' ? 'meetings.sendAgain' : 'meetings.finalize')}
        onPress={send}
        {...state}
      />
    </View>
  );
}

export function MeetingDetail({ meeting }: { meeting: Meeting }): ReactElement {
  const { id, items, can } = meeting;
  // At large text a fixed bar would cover a third of the screen, so it follows the items.
  const { tight } = useRoom();
  const edit = (): void => router.push(`/meetings/${id}/edit`);
  const add = { label: t('meetings.addItem'), onPress: () => router.push(`/meetings/${id}/item`) };
  return (
    <Screen
      title={t('meetings.meeting')}
      actions={can.edit && <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />}
    >
      <ScrollView stickyHeaderIndices={[1]}>
        <MeetingHeading meeting={meeting} />
        <View>
          <SectionHeader
            icon={ClipboardList}
            title={t('meetings.items')}
            count={items.length}
            action={can.add_item ? add : undefined}
          />
        </View>
        <View className="pb-4 pt-1">
          {items.map((item) => (
            <ItemCard key={item.id} item={item} />
          ))}
          {items.length === 0 && <Prompt icon={ClipboardList} message={t('meetings.noItems')} />}
        </View>
        {tight && <FinalizeBar meeting={meeting} />}
      </ScrollView>
      {!tight && <FinalizeBar meeting={meeting} />}
    </Screen>
  );
}
