import { newItem, type NewItem } from '@diwan/contract/meeting-items';
import { useAddItem } from '@/data/meetings';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

const blank = { text: '', owner_id: null };

export function useItemForm(meetingId: string): RecordForm<NewItem, NewItem> {
  const add = useAddItem(meetingId);
  return useRecordForm({
    schema: newItem,
    defaults: blank,
    save: (valid, id) => add.mutateAsync({ ...valid, id }),
    another: () => blank,
  });
}
