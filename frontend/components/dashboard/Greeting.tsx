import dayjs from 'dayjs';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { useGreeting } from '@/hooks/dashboard/useGreeting';
import { t } from '@/locales';
import { useConnection } from '@/stores/connection';

interface GreetingProps {
  today: string;
  reload: () => Promise<unknown>;
}

/** A browser has no pull to refresh. */
function RefreshButton({ reload }: Pick<GreetingProps, 'reload'>): ReactElement {
  const [busy, setBusy] = useState(false);
  const online = useConnection((state) => state.online);
  function refresh(): void {
    setBusy(true);
    void reload().finally(() => setBusy(false));
  }
  return (
    <IconButton
      icon={RefreshCw}
      size={20}
      color="onSurfaceVariant"
      label={t('common.refresh')}
      disabled={busy || !online}
      onPress={refresh}
    />
  );
}

export const Greeting = memo(function Greeting({ today, reload }: GreetingProps): ReactElement {
  const { narrow, tight } = useRoom();
  const variant = tight ? 'section' : narrow ? 'headline' : 'figure';
  return (
    <View className="flex-row items-center pb-1 pe-1 ps-4 pt-2">
      <View className="flex-1">
        <Text role="heading" variant={variant} color="primary" numberOfLines={2}>
          {useGreeting()}
        </Text>
        <Text variant="note" color="onSurfaceVariant">
          {dayjs(today).format('dddd D MMMM')}
        </Text>
      </View>
      {Platform.OS === 'web' && <RefreshButton reload={reload} />}
      <IconButton
        icon={Search}
        color="onSurfaceVariant"
        label={t('dashboard.searchTasks')}
        onPress={() => router.navigate('/tasks?search=1')}
      />
    </View>
  );
});
