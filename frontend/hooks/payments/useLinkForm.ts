import {
  newPaymentLink,
  usualExpiryDays,
  type NewPaymentLink,
  type TypedPaymentLink,
} from '@diwan/contract/payment-links';
import { router } from 'expo-router';
import { useCreatePaymentLink } from '@/data/payment-links';
import { blankMobile } from '@/forms/mobile';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';
import { dismissToast } from '@/stores/toasts';

export function useLinkForm(): RecordForm<TypedPaymentLink, NewPaymentLink> {
  const create = useCreatePaymentLink();
  return useRecordForm({
    schema: newPaymentLink,
    defaults: {
      amount: '',
      description: '',
      customer_name: '',
      customer_mobile: blankMobile,
      project_id: null,
      expires_in_days: String(usualExpiryDays),
    },
    save: (valid, id) => create.mutateAsync({ ...valid, id }),
    onSaved({ id }) {
      // "Saved" would cover the Share sheet's buttons.
      dismissToast();
      router.replace(`/payment-links/${id}?share=1`);
    },
  });
}
