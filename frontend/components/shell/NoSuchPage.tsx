import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Prompt } from '@/components/kit/Prompt';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';

export function NoSuchPage(): ReactElement {
  const action = { label: t('common.goHome'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('common.appName')}>
      <Prompt icon={Compass} message={t('common.noSuchPage')} action={action} />
    </Screen>
  );
}
