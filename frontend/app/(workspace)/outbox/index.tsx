import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/kit/Button';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { TabStrip } from '@/components/kit/TabStrip';
import { SentCard } from '@/components/settings/SentCard';
import { useOutboxList, type Tray } from '@/hooks/settings/useOutboxList';
import { t } from '@/locales';

const trays: Tray[] = ['mails', 'sms'];

export default function OutboxScreen(): ReactElement {
  const { tray, onTray, list } = useOutboxList();
  const refresh = (
    <IconButton icon={RefreshCw} label={t('common.refresh')} onPress={() => void list.reload()} />
  );
  return (
    <Screen title={t('settings.outbox.title')} actions={refresh}>
      <TabStrip
        tabs={trays.map((value) => ({ value, label: t(`settings.outbox.${value}`) }))}
        value={tray}
        onChange={onTray}
      />
      <RecordList
        key={tray}
        list={list}
        header={<View className="h-2" />}
        renderItem={(message) => <SentCard {...message} />}
        empty={{ icon: Send, message: t(`settings.outbox.empty.${tray}`) }}
      />
    </Screen>
  );
}
