import {
  newPaymentLink,
  usualExpiryDays,
  type NewPaymentLink,
  type PaymentLink,
  type TypedPaymentLink,
} from '@diwan/contract/payment-links';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useCancelPaymentLink, useCreatePaymentLink } from '@/data/payment-links';
import { blankMobile } from '@/forms/mobile';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

export function useLinkForm(): RecordForm<TypedPaymentLink, NewPaymentLink> {
  const create = useCreatePaymentLink();
  const cancel = useCancelPaymentLink({ quiet: true });
  const { save } = useCreation<NewPaymentLink, PaymentLink>({
    create: create.mutateAsync,
    valuesOf: (link) => ({
      ...link,
      expires_in_days: Math.round(dayjs(link.expires_at).diff(link.created_at, 'day', true)),
    }),
    withdraw: ({ id }) => cancel.mutateAsync(id),
  });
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
    save,
    onSaved: ({ id }) => router.replace(`/payment-links/${id}?share=1`),
  });
}
