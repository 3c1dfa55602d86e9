import type { ReactElement } from 'react';
import { AssetDetail } from '@/components/assets/AssetDetail';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useRouteAsset } from '@/hooks/assets/useRouteAsset';
import { t } from '@/locales';

export default function AssetScreen(): ReactElement {
  return (
    <LoadedScreen title={t('assets.asset')} from={useRouteAsset()}>
      {(asset) => <AssetDetail asset={asset} />}
    </LoadedScreen>
  );
}
