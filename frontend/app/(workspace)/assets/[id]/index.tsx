import type { ReactElement } from 'react';
import { AssetDetail } from '@/components/assets/AssetDetail';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useOpenAsset } from '@/hooks/assets/useOpenAsset';
import { t } from '@/locales';

export default function AssetScreen(): ReactElement {
  return (
    <LoadedScreen title={t('assets.asset')} from={useOpenAsset()}>
      {(asset) => <AssetDetail asset={asset} />}
    </LoadedScreen>
  );
}
