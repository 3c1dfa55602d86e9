import { limits } from '@diwan/contract/limits';
import type { Meeting } from '@diwan/contract/meetings';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { PickerField } from '@/components/kit/fields/PickerField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { OptionRow } from '@/components/kit/OptionList';
import { Text } from '@/components/kit/Text';
import { useItemForm } from '@/hooks/meetings/useItemForm';
import { t } from '@/locales';

export function ItemForm({ meeting }: { meeting: Meeting }): ReactElement {
  const {
    form: { control },
    actions,
  } = useItemForm(meeting.id);
  const owners = meeting.participants.filter(({ deactivated }) => !deactivated);
  return (
    <FormScreen title={t('meetings.addItem')} actions={actions}>
      <Text variant="label" color="onSurfaceVariant" numberOfLines={2}>
        {meeting.title}
      </Text>
      <TextField
        control={control}
        name="text"
        label={t('meetings.itemText')}
        kind="paragraphs"
        limit={limits.longText}
        autoFocus
      />
      <PickerField
        control={control}
        name="owner_id"
        label={t('meetings.owner')}
        known={owners}
        picker={(selection) => (
          <ScrollView>
            {owners.map((owner) => (
              <OptionRow key={owner.id} option={owner} {...selection} />
            ))}
          </ScrollView>
        )}
      />
    </FormScreen>
  );
}
