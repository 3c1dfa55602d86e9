import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '@/locales';
import { usePalette } from '@/theme/usePalette';
import type { Action } from './Button';
import type { Loadable } from './loadable';
import { Notice } from './Notice';
import { Prompt } from './Prompt';

export function Spinner(): ReactElement {
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().primary} />
    </View>
  );
}

const retry = (reload: () => Promise<unknown>): Action => ({
  label: t('common.retry'),
  onPress: () => void reload(),
});

/** Why there is nothing to show yet. */
export function Waiting({ error, offline, reload }: Loadable<unknown>): ReactElement {
  if (offline) return <Prompt icon={WifiOff} message={t('common.offlineUnloaded')} />;
  if (!error) return <Spinner />;

  return <Prompt icon={CircleAlert} message={error.message} action={retry(reload)} />;
}

/** Lies over a list whose reload failed, and leaves what it had. */
export function ReloadFailure({
  data,
  error,
  offline,
  reload,
}: Loadable<unknown>): ReactElement | null {
  if (!data || !error || offline) return null;
  return (
    <View className="px-3 py-1">
      <Notice tone="error" message={error.message} action={retry(reload)} />
    </View>
  );
}
