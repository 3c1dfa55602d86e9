import type { ReactElement } from 'react';
import { AssetEditor } from '@/components/assets/AssetForms';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useOpenAsset } from '@/hooks/assets/useOpenAsset';
import { t } from '@/locales';

export default function EditAssetScreen(): ReactElement {
  return (
    <LoadedScreen title={t('assets.edit')} from={useOpenAsset()}>
      {(asset) => <AssetEditor asset={asset} />}
    </LoadedScreen>
  );
}
