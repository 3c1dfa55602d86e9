import { newAsset, type Asset, type NewAsset } from '@diwan/contract/assets';
import { useState } from 'react';
import { useCreateAsset, useUpdateAsset } from '@/data/assets';
import { changedFields } from '@/forms/changed-fields';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { deviceToday } from '@/stores/today';

export type AssetForm = RecordForm<NewAsset, NewAsset>;

const blank: Omit<NewAsset, 'purchase_date'> = {
  name: '',
  category: '',
  tag: '',
  cost: '',
  condition: 'new',
  holder_id: null,
  location: '',
  file_ids: [],
};

export function useNewAsset(): AssetForm {
  const create = useCreateAsset();
  const update = useUpdateAsset();
  const { save } = useCreation<NewAsset, Asset>({
    create: create.mutateAsync,
    valuesOf,
    amend: ({ id }, changes) => update.mutateAsync({ ...changes, id }),
  });
  return useRecordForm({
    schema: newAsset,
    defaults: { ...blank, purchase_date: deviceToday() },
    save,
    another: ({ category, purchase_date }) => ({ ...blank, category, purchase_date }),
  });
}

function valuesOf(asset: Asset): NewAsset {
  const { name, category, tag, purchase_date, cost, condition, holder_id, location } = asset;
  const file_ids = asset.files.map(({ id }) => id);
  return { name, category, tag, purchase_date, cost, condition, holder_id, location, file_ids };
}

export function useAssetEditor(asset: Asset): AssetForm {
  const update = useUpdateAsset();
  const [opened] = useState(valuesOf(asset));
  return useRecordForm({
    schema: newAsset,
    defaults: opened,
    save: (valid) => update.mutateAsync({ ...changedFields(opened, valid), id: asset.id }),
  });
}
