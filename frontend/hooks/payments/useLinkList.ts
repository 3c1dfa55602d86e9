import type { PaymentLink } from '@diwan/contract/payment-links';
import { router } from 'expo-router';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { usePaymentLinks, usePaymentSetup } from '@/data/payment-links';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

interface LinkList {
  list: PagedList<PaymentLink>;
  add: Action | false;
  emptyMessage: string;
  /** Why someone who may create links cannot yet. */
  obstacle: string | false;
}

export function useLinkList(): LinkList {
  const creates = useAccount().can.create_payment_link;
  const unconnected = usePaymentSetup()?.provider === false;
  return {
    list: usePaymentLinks(),
    add: creates &&
      !unconnected && {
        label: t('payments.new'),
        onPress: () => router.push('/payment-links/new'),
      },
    emptyMessage: t(creates ? 'payments.empty' : 'payments.nothingToPay'),
    obstacle: creates && unconnected && t('payments.noProvider'),
  };
}
