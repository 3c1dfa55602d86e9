import { newAsset, type Asset, type NewAsset } from '@diwan/contract/assets';
import { useCreateAsset, useUpdateAsset } from '@/data/assets';
import { changedFields } from '@/forms/changed-fields';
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
  return useRecordForm({
    schema: newAsset,
    defaults: { ...blank, purchase_date: deviceToday() },
    save: (valid, id) => create.mutateAsync({ ...valid, id }),
    another: ({ category, purchase_date }) => ({ ...blank, category, purchase_date }),
  });
}

function valuesOf(asset: Asset): NewAsset {
  const { name, category, tag, purchase_date, cost, condition, holder_id, location } = asset;
  const file_ids = asset.files.map(({ id }) => id);
  return { name, category, tag, purchase_date, cost, condition, holder_id, location, file_ids };
}

export function useAssetEditor(asset: Asset): AssetForm {
  const update = useUpdateAsset(asset.id);
  const editor: AssetForm = useRecordForm({
    schema: newAsset,
    defaults: valuesOf(asset),
    save: (valid) => update.mutateAsync(changedFields(editor.form, valid)),
  });
  return editor;
}
