import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { t } from '@/locales';
import { useConnection } from '@/stores/connection';
import { dismissToast, type ToastAction } from '@/stores/toasts';
import { Button } from './Button';
import { TAB_BAR_HEIGHT } from './tab-bar';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

function Snack({
  text1,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  useAnnouncement(isVisible && text1);
  if (!isVisible) return null;
  return (
    <View className="w-full px-3">
      <View
        role="alert"
        aria-live="polite"
        className="min-h-12 flex-row items-center rounded-control bg-inverse-surface ps-4"
      >
        <Text color="inverseOnSurface" className="flex-1 py-2 pe-2">
          {text1}
        </Text>
        {action && (
          <Button
            kind="text"
            color="inversePrimary"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// The library calls these as plain functions, in which hooks must not run.
const toastKinds: ToastConfig = { snack: (params) => <Snack {...params} /> };

/** The app as a centred column that stays above the keyboard, with its toasts. */
export function Frame({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(!useConnection((state) => state.online) && t('common.offline'));
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-surface-container-highest">
      <View className="w-full max-w-[560px] flex-1 self-center overflow-hidden bg-surface-container-low">
        {children}
        <Toast
          config={toastKinds}
          position="bottom"
          bottomOffset={bottom + TAB_BAR_HEIGHT + 12}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}
