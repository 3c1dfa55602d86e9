import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { tabOptions, useTabBarOptions } from '@/components/kit/tab-bar';
import { useAlertBadge } from '@/hooks/alerts/useAlertFeed';
import { t } from '@/locales';

// A browser would otherwise keep drawing the other tabs, and let the keyboard reach them.
if (Platform.OS === 'web') enableScreens();

export default function TabsLayout(): ReactElement {
  const badge = useAlertBadge();
  return (
    <Tabs screenOptions={useTabBarOptions()} backBehavior="history">
      <Tabs.Screen name="index" options={tabOptions(t('common.tabs.dashboard'), Gauge)} />
      <Tabs.Screen name="tasks" options={tabOptions(t('common.tabs.tasks'), ListChecks)} />
      <Tabs.Screen name="projects" options={tabOptions(t('common.tabs.projects'), FolderKanban)} />
      <Tabs.Screen
        name="alerts"
        options={{ ...tabOptions(t('common.tabs.alerts'), Bell), ...badge }}
      />
      <Tabs.Screen name="more" options={tabOptions(t('common.tabs.more'), Menu)} />
    </Tabs>
  );
}
