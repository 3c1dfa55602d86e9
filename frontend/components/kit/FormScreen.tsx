import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/locales';
import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';

export interface FormActions {
  save: () => void;
  saveAndAddAnother?: () => void;
  busy: boolean;
  failure?: string;
}

interface FormScreenProps extends PropsWithChildren {
  title: string;
  actions: FormActions;
  saveLabel?: string;
}

/** Fields that scroll, over buttons that stay in reach. */
export function FormScreen({
  title,
  actions,
  saveLabel = t('common.save'),
  children,
}: FormScreenProps): ReactElement {
  const { save, saveAndAddAnother, busy, failure } = actions;
  return (
    <Screen title={title}>
      <ScrollView
        className="bg-surface-container"
        contentContainerClassName="gap-3 p-4"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <View className="gap-2 px-4 py-3">
        <Notice tone="error" message={failure} />
        <View className="flex-row flex-wrap gap-2">
          {saveAndAddAnother && (
            <View className="max-w-full grow">
              <Button
                kind="tonal"
                label={t('common.saveAndAddAnother')}
                disabled={busy}
                onPress={saveAndAddAnother}
              />
            </View>
          )}
          <View className="grow">
            <Button label={saveLabel} busy={busy} onPress={save} />
          </View>
        </View>
      </View>
    </Screen>
  );
}
