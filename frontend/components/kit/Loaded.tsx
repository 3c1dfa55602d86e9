import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '@/locales';
import { usePalette } from '@/theme/usePalette';
import type { Loadable } from './loadable';
import { Prompt } from './Prompt';

export function Spinner(): ReactElement {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().primary} />
    </View>
  );
}

/** Why there is nothing to show yet. */
export function Waiting({ error, offline, reload }: Loadable<unknown>): ReactElement {
  if (offline) return <Prompt icon={WifiOff} message={t('common.offlineUnloaded')} />;
  if (!error) return <Spinner />;
  const action = { label: t('common.retry'), onPress: () => void reload() };
  return <Prompt icon={CircleAlert} message={error.message} action={action} />;
}
