import type { PaymentLink } from '@diwan/contract/payment-links';
import { router, useLocalSearchParams } from 'expo-router';
import type { Loadable } from '@/components/kit/loadable';
import { useCancelPaymentLink, usePaymentLink } from '@/data/payment-links';
import { useRouteId } from '@/hooks/shell/useRouteId';
import { t } from '@/locales';
import { ask } from '@/stores/questions';

export const useRouteLink = (): Loadable<PaymentLink> => usePaymentLink(useRouteId());

interface LinkDetail {
  /** Ends by itself when the link is paid, so that the sheet gives way to the news. */
  sharing: boolean;
  setSharing: (open: boolean) => void;
  cancel: () => void;
  cancelling: boolean;
}

export function useLinkDetail({ id, can }: PaymentLink): LinkDetail {
  const { share } = useLocalSearchParams<{ share?: string }>();
  const { mutate, isPending } = useCancelPaymentLink();

  async function cancel(): Promise<void> {
    const agreed = await ask({
      title: t('payments.cancelTitle'),
      message: t('payments.cancelMessage'),
      confirmLabel: t('payments.confirmCancel'),
      cancelLabel: t('payments.keep'),
      destructive: true,
    });
    if (agreed) mutate(id);
  }

  return {
    sharing: can.share && share === '1',
    setSharing: (open) => router.setParams({ share: open ? '1' : undefined }),
    cancel: () => void cancel(),
    cancelling: isPending,
  };
}
