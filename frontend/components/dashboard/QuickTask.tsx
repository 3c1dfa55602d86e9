import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { AddButton } from '@/components/kit/AddButton';
import { Button } from '@/components/kit/Button';
import { ChipGroup, ChoiceChips } from '@/components/kit/Chip';
import { TextField } from '@/components/kit/fields/TextField';
import { Failure } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import { useQuickTask } from '@/hooks/dashboard/useQuickTask';
import { t } from '@/locales';
import { dueShortcuts, dueTitle } from '../tasks/due';

interface QuickTaskProps {
  today: string;
  open: boolean;
  onOpenChange: (open: boolean) => void;
}

/** The add button, and the sheet in which a title is all that a new task needs. */
export const QuickTask = memo(function QuickTask({
  today,
  open,
  onOpenChange,
}: QuickTaskProps): ReactElement {
  const close = (): void => onOpenChange(false);
  const { form, add, expand, busy, failure } = useQuickTask(today, close);
  const days = [...dueShortcuts(today), { label: dueTitle('undated'), value: null }];
  return (
    <>
      <AddButton label={t('dashboard.quick.title')} onPress={() => onOpenChange(true)} />
      {open && (
        <Sheet title={t('dashboard.quick.title')} onClose={close}>
          <View className="gap-2 px-4 pt-1">
            <TextField
              autoFocus
              control={form.control}
              name="title"
              label={t('dashboard.quick.field')}
              hint={t('dashboard.quick.hint')}
              onSubmitEditing={add}
            />
            <ChipGroup label={t('dashboard.quick.due')}>
              <Controller
                control={form.control}
                name="due_date"
                render={({ field }) => (
                  <ChoiceChips choices={days} value={field.value} onChange={field.onChange} />
                )}
              />
            </ChipGroup>
            <Failure message={failure} />
            <View className="flex-row flex-wrap gap-2">
              <View className="grow">
                <Button kind="outlined" label={t('dashboard.quick.more')} onPress={expand} />
              </View>
              <View className="grow">
                <Button label={t('dashboard.quick.add')} busy={busy} onPress={add} />
              </View>
            </View>
          </View>
        </Sheet>
      )}
    </>
  );
});
