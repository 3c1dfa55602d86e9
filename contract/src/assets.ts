import * as z from 'zod';
import { amount, money } from './amounts';
import { day, id, line, optionalLine } from './fields';
import { fileIds, storedFile } from './files';
import { abilities, person } from './mentions';
import { pageOf, pageQuery } from './paging';
import type { Routes } from './route';

export const conditions = ['new', 'good', 'fair', 'broken', 'disposed'] as const;
const condition = z.enum(conditions);
export type Condition = z.infer<typeof condition>;

export const asset = z.object({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  tag: z.string(),
  purchase_date: z.string(),
  cost: money,
  holder_id: z.string().nullable(),
  holder: person.nullable(),
  location: z.string(),
  condition,
  files: z.array(storedFile),
  created_at: z.string(),
  can: abilities('edit'),
});
export type Asset = z.infer<typeof asset>;

const assetFields = z.object({
  name: line(),
  category: line(),
  tag: line(),
  purchase_date: day,
  cost: amount('0.000'),
  condition,
  holder_id: id.nullish(),
  location: optionalLine().optional(),
  file_ids: fileIds.optional(),
});

export const newAsset = assetFields.extend({ id: id.optional() });
export type NewAsset = z.output<typeof newAsset>;

const assetChanges = assetFields.partial();
export type AssetChanges = z.output<typeof assetChanges>;

export const assetRoutes = {
  list: {
    method: 'GET',
    path: '/assets',
    summary: 'List assets, newest first',
    query: pageQuery,
    response: pageOf(asset),
  },
  read: { method: 'GET', path: '/assets/:id', summary: 'Read an asset', response: asset },
  create: {
    method: 'POST',
    path: '/assets',
    summary: 'Record an asset',
    status: 201,
    body: newAsset,
    response: asset,
  },
  update: {
    method: 'PATCH',
    path: '/assets/:id',
    summary: 'Edit an asset',
    body: assetChanges,
    response: asset,
  },
} as const satisfies Routes;
