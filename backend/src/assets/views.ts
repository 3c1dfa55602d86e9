import type { Asset } from '@diwan/contract/assets';
import type { SQL } from 'drizzle-orm';
import { bool, columns, json } from '../core/database/json';
import type { Listing } from '../core/database/paging';
import type { Viewer } from '../core/viewer';
import { attachmentsOf } from '../files/views';
import { optionalPerson } from '../users/views';
import { assetVisible, mayKeepAssets } from './policy';
import { assets } from './tables';

export const assetView = (viewer: Viewer): SQL<Asset> =>
  json({
    ...columns(assets, 'id', 'name', 'category', 'tag', 'purchase_date', 'cost', 'holder_id'),
    ...columns(assets, 'location', 'condition', 'created_at'),
    holder: optionalPerson(viewer, assets.holder_id),
    files: attachmentsOf('asset', assets.id),
    can: json({ edit: bool(mayKeepAssets(viewer)) }),
  });

export const assetListing = (viewer: Viewer): Listing<Asset> => ({
  select: assetView(viewer),
  from: assets,
  where: assetVisible(viewer),
  order: { by: [assets.created_at, assets.id], descending: true },
});
