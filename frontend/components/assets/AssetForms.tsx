import { conditions, type Asset } from '@diwan/contract/assets';
import { limits } from '@diwan/contract/limits';
import type { ReactElement } from 'react';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { ChoiceField } from '@/components/kit/fields/ChoiceField';
import { DateField } from '@/components/kit/fields/DateField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { PeopleField } from '@/components/pickers/PeoplePicker';
import { useAssetEditor, useNewAsset, type AssetForm } from '@/hooks/assets/useAssetForm';
import { t } from '@/locales';

function Form({ form, actions, asset }: AssetForm & { asset?: Asset }): ReactElement {
  const { control } = form;
  return (
    <FormScreen title={t(asset ? 'assets.edit' : 'assets.new')} actions={actions}>
      <TextField
        control={control}
        name="name"
        label={t('assets.name')}
        limit={limits.title}
        autoFocus={!asset}
      />
      <TextField control={control} name="category" label={t('assets.category')} />
      <TextField control={control} name="tag" label={t('assets.tag')} />
      <DateField control={control} name="purchase_date" label={t('assets.purchaseDate')} />
      <TextField control={control} name="cost" label={t('assets.cost')} kind="amount" />
      <PeopleField
        control={control}
        name="holder_id"
        label={t('assets.holder')}
        among={{ group: 'employees' }}
        known={asset?.holder ? [asset.holder] : []}
      />
      <TextField control={control} name="location" label={t('assets.location')} />
      <ChoiceField
        control={control}
        name="condition"
        label={t('assets.condition')}
        choices={conditions.map((value) => ({ value, label: t(`assets.conditions.${value}`) }))}
      />
      <AttachmentsField
        control={control}
        name="file_ids"
        label={t('files.attachments')}
        ownerType="asset"
        known={asset?.files}
      />
    </FormScreen>
  );
}

export function NewAssetForm(): ReactElement {
  return <Form {...useNewAsset()} />;
}

export function AssetEditor({ asset }: { asset: Asset }): ReactElement {
  return <Form {...useAssetEditor(asset)} asset={asset} />;
}
