import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { AlertRow } from '@/components/alerts/AlertRow';
import { IconButton } from '@/components/kit/Button';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { useAlertFeed } from '@/hooks/alerts/useAlertFeed';
import { t } from '@/locales';

export default function AlertsScreen(): ReactElement {
  const { list, open, markAllRead } = useAlertFeed();
  const actions = markAllRead && (
    <IconButton icon={CheckCheck} label={t('alerts.markAllRead')} onPress={markAllRead} />
  );
  return (
    <Screen tab title={t('common.tabs.alerts')} actions={actions}>
      <RecordList
        list={list}
        renderItem={(alert) => <AlertRow alert={alert} onOpen={open} />}
        empty={{ icon: Bell, message: t('alerts.none') }}
      />
    </Screen>
  );
}
