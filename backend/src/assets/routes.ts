import { assetRoutes } from '@diwan/contract/assets';
import { readPage } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { createAsset, readAsset, updateAsset } from './service';
import { assetListing } from './views';

export const assetsFeature: Feature = ({ route }) => {
  route(assetRoutes.list, ({ db, viewer }, { query }) => readPage(db, assetListing(viewer), query));
  route(assetRoutes.read, (context, { id }) => readAsset(context, id));
  route(assetRoutes.create, (context, { body }) => createAsset(context, body));
  route(assetRoutes.update, (context, { id, body }) => updateAsset(context, id, body));
};
