import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '@/components/kit/Row';
import { Screen } from '@/components/kit/Screen';
import { useMenu } from '@/hooks/settings/useMenu';
import { t } from '@/locales';

export default function MoreScreen(): ReactElement {
  const menu = useMenu();
  return (
    <Screen tab title={t('common.tabs.more')}>
      <ScrollView>
        {menu.map(({ path, ...entry }) => (
          <Row key={path} {...entry} chevron onPress={() => router.push(path)} />
        ))}
      </ScrollView>
    </Screen>
  );
}
