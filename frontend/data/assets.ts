import { assetRoutes, type Asset, type AssetChanges, type NewAsset } from '@diwan/contract/assets';
import { useQueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { findInPages, usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

const assetKeys = {
  list: ['asset', 'list'],
  detail: (id: string) => ['asset', 'detail', id] as const,
} as const;

export const useAssets = (): PagedList<Asset> =>
  usePages(assetKeys.list, (cursor, signal) =>
    call(assetRoutes.list, { query: { cursor } }, { signal }),
  );

export function useAsset(id: string): Loadable<Asset> {
  const client = useQueryClient();
  return useRead(assetKeys.detail(id), (signal) => call(assetRoutes.read, { id }, { signal }), {
    placeholderData: () => findInPages<Asset>(client, assetKeys.list, id),
  });
}

export const useCreateAsset = (): Writer<NewAsset, Asset> =>
  useWrite({
    kind: 'asset',
    quiet: true,
    send: (body: NewAsset) => call(assetRoutes.create, { body }),
  });

export const useUpdateAsset = (): Writer<AssetChanges & { id: string }, Asset> =>
  useWrite({
    kind: 'asset',
    quiet: true,
    send: ({ id, ...body }: AssetChanges & { id: string }) =>
      call(assetRoutes.update, { id, body }),
    keep: (client, asset) => client.setQueryData(assetKeys.detail(asset.id), asset),
  });
