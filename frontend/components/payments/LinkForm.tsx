import { limits } from '@diwan/contract/limits';
import type { ReactElement } from 'react';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { ProjectField } from '@/components/pickers/ProjectPicker';
import { useLinkForm } from '@/hooks/payments/useLinkForm';
import { t } from '@/locales';
import { MobileField } from './MobileField';

export function LinkForm(): ReactElement {
  const {
    form: { control },
    actions,
  } = useLinkForm();
  return (
    <FormScreen title={t('payments.new')} actions={actions} saveLabel={t('payments.create')}>
      <TextField
        control={control}
        name="amount"
        label={t('payments.amount')}
        hint={t('payments.amountHint')}
        kind="amount"
        autoFocus
      />
      <TextField
        control={control}
        name="description"
        label={t('payments.description')}
        hint={t('payments.descriptionHint')}
        limit={limits.title}
      />
      <TextField
        control={control}
        name="customer_name"
        label={t('payments.customerName')}
        limit={limits.title}
      />
      <MobileField
        control={control}
        name="customer_mobile"
        label={t('payments.mobile')}
        hint={t('payments.mobileHint')}
      />
      <ProjectField
        control={control}
        name="project_id"
        label={t('common.project')}
        hint={t('payments.projectHint')}
      />
      <TextField
        control={control}
        name="expires_in_days"
        label={t('payments.days')}
        hint={t('payments.daysHint')}
        kind="count"
      />
    </FormScreen>
  );
}
