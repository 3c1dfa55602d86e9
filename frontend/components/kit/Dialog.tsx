import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { t } from '@/locales';
import { useQuestion } from '@/stores/questions';
import { usePalette } from '@/theme/usePalette';
import { Button } from './Button';
import { Text } from './Text';

/** Shows the question that `ask` has put. */
export function QuestionDialog(): ReactElement | null {
  const question = useQuestion((state) => state.open);
  const backgroundColor = usePalette().surfaceContainerHigh;
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    destructive,
    answer,
  } = question;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => answer(false)}
        style={{
          backgroundColor,
          borderRadius: 20,
          flexShrink: 1,
          maxHeight: '100%',
          marginVertical: 44,
        }}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="shrink gap-4 px-6 pb-4"
          style={{ marginTop: 24 }}
        >
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {/* Each line takes its own direction, as one may quote a person. */}
            {message?.split(/\n+/).map((line, index) => (
              <Text key={index} color="onSurfaceVariant">
                {line}
              </Text>
            ))}
          </ScrollView>
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button kind="text" label={cancelLabel} onPress={() => answer(false)} />
            <Button
              kind={destructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}
