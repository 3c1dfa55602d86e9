import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/kit/AddButton';
import { Notice } from '@/components/kit/Notice';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { LinkRow } from '@/components/payments/LinkRow';
import { useLinkList } from '@/hooks/payments/useLinkList';
import { t } from '@/locales';

export default function PaymentLinksScreen(): ReactElement {
  const { list, add, emptyMessage, obstacle } = useLinkList();
  return (
    <Screen title={t('payments.title')}>
      <View className="px-3">
        <Notice tone="warning" message={obstacle} />
      </View>
      <RecordList
        list={list}
        renderItem={(link) => <LinkRow link={link} />}
        empty={{ icon: Link, message: emptyMessage, action: add }}
      />
      {add && <AddButton {...add} />}
    </Screen>
  );
}
