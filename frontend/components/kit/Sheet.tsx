import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { useBottomInset } from './useKeyboardShown';
import { useToastCleared } from './useToastCleared';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** For a list that scrolls by itself: most of the height, and a Done button. */
  tall?: boolean;
}

/**
 * A panel from the bottom edge; render it only while it is open. Keep a text field's state in a
 * child component, since the portal draws its parent's state a moment late.
 */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  useEffect(() => Keyboard.dismiss(), []);
  useToastCleared(true);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={{ justifyContent: 'flex-end', marginTop: top + 64, marginBottom: 0 }}
        // On iOS Paper takes any smaller percentage of the panel's own height.
        contentContainerStyle={{
          flexShrink: 1,
          maxHeight: '100%',
          height: tall ? '100%' : undefined,
        }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className={clsx('shrink rounded-t-hero bg-surface-container', tall && 'flex-1')}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center pe-1 ps-4 pt-2">
            <Text
              role="heading"
              variant="headline"
              color="primary"
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            {tall ? (
              <Button kind="text" label={t('common.done')} onPress={onClose} />
            ) : (
              <IconButton
                icon={X}
                color="onSurfaceVariant"
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-4">
              {children}
            </ScrollView>
          )}
        </View>
      </Modal>
    </Portal>
  );
}
