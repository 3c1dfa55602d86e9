import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { AssetRow } from '@/components/assets/AssetRow';
import { AddButton } from '@/components/kit/AddButton';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { useAssetList } from '@/hooks/assets/useAssetList';
import { t } from '@/locales';

export default function AssetsScreen(): ReactElement {
  const { list, add } = useAssetList();
  return (
    <Screen title={t('assets.title')}>
      <RecordList
        list={list}
        renderItem={(asset) => <AssetRow asset={asset} />}
        empty={{ icon: Package, message: t('assets.empty'), action: add }}
      />
      {add && <AddButton {...add} />}
    </Screen>
  );
}
