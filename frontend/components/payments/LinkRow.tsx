import type { PaymentLink } from '@diwan/contract/payment-links';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import { memo, type ReactElement } from 'react';
import { DottedLine } from '@/components/kit/DottedLine';
import { Row } from '@/components/kit/Row';
import { t } from '@/locales';
import { dinars, moment } from '@/locales/format';
import { LinkStatusTag } from './LinkStatusTag';
import { PayButton } from './PayButton';

export const LinkRow = memo(function LinkRow({ link }: { link: PaymentLink }): ReactElement {
  const { id, amount, description, customer_name, status, method, paid_at, can } = link;
  const when = paid_at
    ? t('payments.paidWhen', { when: moment(paid_at) })
    : t('payments.createdWhen', { when: moment(link.created_at) });
  return (
    <Row
      icon={status === 'paid' ? CircleCheck : Link}
      title={dinars(amount)}

      trailing={!can.pay && <LinkStatusTag status={status} />}
      after={can.pay && <PayButton url={link.url} />}
      onPress={() => router.push(`/payment-links/${id}`)}
    >
      <DottedLine parts={[description, customer_name]} />
      <DottedLine parts={[when, method && t(`payments.methods.${method}`)]} />
    </Row>
  );
});
