import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/locales';
import { Button } from './Button';
import { RevealContext } from './fields/reveal';
import { Failure } from './Notice';
import { Screen } from './Screen';
import { useRoom } from './useRoom';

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
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y });

  function reveal(field: View): void {
    if (fields.current)
      field.measureLayout(fields.current, (_x, y) => scrollTo(Math.max(y - 16, 0)));
  }

  // At large text two fixed buttons and a keyboard would leave no room for the fields.
  const { tight } = useRoom();
  const another = saveAndAddAnother && (
    <View className="max-w-full grow">
      <Button
        kind="tonal"
        label={t('common.saveAndAddAnother')}
        disabled={busy}
        onPress={() => {
          scrollTo(0);
          saveAndAddAnother();
        }}
      />
    </View>
  );
  return (
    <Screen title={title}>
      <ScrollView
        ref={scroller}
        className="bg-surface-container"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fields} collapsable={false} className="gap-3 p-4">
          <RevealContext value={reveal}>{children}</RevealContext>
          {tight && another}
        </View>
      </ScrollView>
      <View className="gap-2 px-4 py-3">
        <Failure message={failure} />
        <View className="flex-row flex-wrap gap-2">
          {!tight && another}
          <View className="grow">
            <Button label={saveLabel} busy={busy} onPress={save} />
          </View>
        </View>
      </View>
    </Screen>
  );
}
