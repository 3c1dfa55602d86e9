import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { useConnection } from '@/stores/connection';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { goBack } from './navigation';
import { Text } from './Text';
import { useBottomInset } from './useKeyboardShown';

function OfflineBanner(): ReactElement | null {
  if (useConnection((state) => state.online)) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2 bg-warning-container px-4 py-1.5"
    >
      <Icon icon={WifiOff} size={16} color="onWarningContainer" />
      <Text variant="noteStrong" color="onWarningContainer">
        {t('common.offline')}
      </Text>
      <Text variant="note" color="onWarningContainer">
        {t('common.offlineHint')}
      </Text>
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  /** Without a title there is no header. */
  title?: string;
  /** One of the five tabs: a large title and no way back. */
  tab?: boolean;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
}

export function Screen({ title, tab, actions, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View
      role="main"
      className="flex-1 bg-surface-container-low"
      style={{ paddingBottom: tab ? 0 : bottom }}
    >
      <View
        className={clsx(tab && title !== undefined && 'bg-surface-container-high')}
        style={{ paddingTop: top }}
      >
        {title !== undefined && (
          <View
            className={clsx(
              'flex-row items-center pe-1',
              tab ? 'min-h-[60px] ps-4' : 'min-h-14 ps-1',
            )}
          >
            {!tab && (
              <IconButton icon={ArrowLeft} directional label={t('common.back')} onPress={goBack} />
            )}
            <Text
              role="heading"
              variant={tab ? 'display' : 'headline'}
              color="primary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="flex-1"
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
      </View>
      <OfflineBanner />
      <View className="flex-1">{children}</View>
    </View>
  );
}
