import type { PaymentLink } from '@diwan/contract/payment-links';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useToastCleared } from '@/components/kit/useToastCleared';
import { t } from '@/locales';
import { ShareOptions } from './ShareOptions';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own handle and background announce themselves in English.
function Handle(): ReactElement {
  return <View className="my-2.5 h-1 w-8 self-center rounded-full bg-outline" />;
}

function Background(): ReactElement {
  return <View className="absolute inset-0 rounded-t-hero bg-surface-container" />;
}

export interface ShareSheetProps {
  link: PaymentLink;
  onClosed: () => void;
}

export function ShareSheet({ link, onClosed }: ShareSheetProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const content = useRef<BottomSheetScrollViewMethods>(null);
  const { top, bottom } = useSafeAreaInsets();
  useToastCleared(true);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.close();
      return true;
    });
    return () => back.remove();
  }, []);

  // The app's frame shrinks above the keyboard, and the number field is at the sheet's end.
  function keepFieldInSight(): void {
    if (Keyboard.isVisible()) content.current?.scrollToEnd();
  }

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top}
        enablePanDownToClose
        onClose={onClosed}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView
          ref={content}
          keyboardShouldPersistTaps="handled"
          onLayout={keepFieldInSight}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={t('payments.shareTitle')}
            style={{ paddingBottom: bottom }}
          >
            <View className="flex-row items-center pb-1 pe-1 ps-4">
              <Text role="heading" variant="headline" color="primary" className="flex-1">
                {t('payments.shareTitle')}
              </Text>
              <IconButton
                icon={X}
                color="onSurfaceVariant"
                label={t('common.close')}
                onPress={() => sheet.current?.close()}
              />
            </View>
            <ShareOptions link={link} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
