import type { Asset } from '@diwan/contract/assets';
import { router } from 'expo-router';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { useAssets } from '@/data/assets';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

export function useAssetList(): { list: PagedList<Asset>; add: Action | false } {
  return {
    list: useAssets(),
    add: useAccount().can.create_asset && {
      label: t('assets.new'),
      onPress: () => router.push('/assets/new'),
    },
  };
}
