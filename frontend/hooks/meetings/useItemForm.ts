import { newItem, type MeetingItem, type NewItem } from '@diwan/contract/meeting-items';
import { useAddItem } from '@/data/meetings';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

const blank = { text: '', owner_id: null };

export function useItemForm(meetingId: string): RecordForm<NewItem, NewItem> {
  const add = useAddItem(meetingId);
  const { save } = useCreation<NewItem, MeetingItem>({
    create: add.mutateAsync,
    valuesOf: (item) => item,
  });
  return useRecordForm({
    schema: newItem,
    defaults: blank,
    save,
    another: () => blank,
  });
}
