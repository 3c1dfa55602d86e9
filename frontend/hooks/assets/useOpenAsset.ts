import type { Asset } from '@diwan/contract/assets';
import { useLocalSearchParams } from 'expo-router';
import type { Loadable } from '@/components/kit/loadable';
import { useAsset } from '@/data/assets';

/** The asset that the route names. */
export const useOpenAsset = (): Loadable<Asset> =>
  useAsset(useLocalSearchParams<{ id: string }>().id);
