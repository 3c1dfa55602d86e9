import { hasNumber } from '@diwan/contract/mobile';
import { smsRequest, type PaymentLink, type SmsRequest } from '@diwan/contract/payment-links';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useSendLinkSms, usePaymentSetup } from '@/data/payment-links';
import { blankMobile, maskMobile } from '@/forms/mobile';
import { useSubmission } from '@/forms/useSubmission';
import { t } from '@/locales';

interface LinkCopy {
  copy: () => void;
  /** Undefined before the first try. */
  copied: boolean | undefined;
}

export function useLinkCopy(url: string): LinkCopy {
  const [copied, setCopied] = useState<boolean>();
  return { copied, copy: () => void setStringAsync(url).then(setCopied, () => setCopied(false)) };
}

interface SmsForm {
  control: Control<SmsRequest, unknown, SmsRequest>;
  send: () => void;
  ready: boolean;
  busy: boolean;
  failure: string | undefined;
  note: string | undefined;
}

export function useSmsForm({ id, customer_mobile }: PaymentLink): SmsForm {
  const { mutateAsync, data: sent } = useSendLinkSms(id);
  const unconnected = usePaymentSetup()?.sms === false;
  const { form, submit, busy, failure } = useSubmission(smsRequest, {
    customer_mobile: customer_mobile ? maskMobile(customer_mobile) : blankMobile,
  });
  const typed = useWatch({ control: form.control, name: 'customer_mobile' });
  const ready = !unconnected && hasNumber(typed ?? '');
  const sentTo = sent?.customer_mobile ?? undefined;
  return {
    control: form.control,
    send: () => ready && submit(mutateAsync),
    ready,
    busy,
    failure,
    note: unconnected
      ? t('payments.noGateway')
      : sentTo && t('payments.smsSent', { number: maskMobile(sentTo) }),
  };
}
