import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { TabStrip } from '@/components/kit/TabStrip';
import { useInbox } from '@/hooks/approvals/useInbox';
import { t } from '@/locales';

export default function InboxScreen(): ReactElement {
  const { list, filter, emptyMessage } = useInbox();
  return (
    <Screen title={t('approvals.title')}>
      {filter && <TabStrip {...filter} />}
      <RecordList
        list={list}
        renderItem={(approval) => <ApprovalRow approval={approval} />}
        empty={{ icon: Stamp, message: emptyMessage }}
      />
    </Screen>
  );
}
