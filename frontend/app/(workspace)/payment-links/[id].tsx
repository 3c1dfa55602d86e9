import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { LinkDetail } from '@/components/payments/LinkDetail';
import { useRouteLink } from '@/hooks/payments/useLinkDetail';
import { t } from '@/locales';

export default function PaymentLinkScreen(): ReactElement {
  return (
    <LoadedScreen title={t('payments.link')} from={useRouteLink()}>
      {(link) => <LinkDetail link={link} />}
    </LoadedScreen>
  );
}
