import type { Asset } from '@diwan/contract/assets';
import type { Loadable } from '@/components/kit/loadable';
import { useAsset } from '@/data/assets';
import { useRouteId } from '@/hooks/shell/useRouteId';

/** The asset that the route names. */
export const useRouteAsset = (): Loadable<Asset> => useAsset(useRouteId());
