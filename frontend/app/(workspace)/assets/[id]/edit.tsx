import type { ReactElement } from 'react';
import { AssetEditor } from '@/components/assets/AssetForms';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { Editing } from '@/components/shell/Editing';
import { useRouteAsset } from '@/hooks/assets/useRouteAsset';
import { t } from '@/locales';

export default function EditAssetScreen(): ReactElement {
  return (
    <LoadedScreen title={t('assets.edit')} from={useRouteAsset()}>
      {(asset) => (
        <Editing allowed={asset.can.edit}>
          <AssetEditor asset={asset} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
