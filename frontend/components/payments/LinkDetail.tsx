import type { PaymentLink } from '@diwan/contract/payment-links';
import { isolate } from '@diwan/contract/wording';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Facts, type Fact } from '@/components/kit/Facts';
import { Screen } from '@/components/kit/Screen';
import { Paragraph, Text } from '@/components/kit/Text';
import { maskMobile } from '@/forms/mobile';
import { useLinkDetail } from '@/hooks/payments/useLinkDetail';
import { currentLocale, t } from '@/locales';
import { dinars, moment } from '@/locales/format';
import { LinkStatusTag } from './LinkStatusTag';
import { PayButton } from './PayButton';
import { ShareSheetEntry } from './ShareSheetEntry';

function factsOf(link: PaymentLink): Fact[] {
  const { status, method, paid_at, customer_mobile: mobile } = link;
  return [
    [t('payments.method'), method && t(`payments.methods.${method}`)],
    [t('payments.paidAt'), paid_at && moment(paid_at)],
    [t('payments.customer'), link.customer_name],
    [t('payments.mobile'), mobile && isolate(maskMobile(mobile), currentLocale())],
    [t('common.project'), link.project?.name],
    [t('payments.creator'), link.creator.name],
    [t('payments.createdAt'), moment(link.created_at)],
    [
      t('payments.expiry'),
      (status === 'active' || status === 'expired') && moment(link.expires_at),
    ],
  ];
}

export function LinkDetail({ link }: { link: PaymentLink }): ReactElement {
  const { sharing, setSharing, cancel, cancelling } = useLinkDetail(link);
  const { can, status } = link;
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={sharing}>
        <Screen title={t('payments.link')}>
          <ScrollView contentContainerClassName="pb-4">
            <Card kind="hero">
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text variant="display">{dinars(link.amount)}</Text>
                <LinkStatusTag status={status} />
              </View>
              <Paragraph>{link.description}</Paragraph>
              {status === 'failed' && <Text color="error">{t('payments.failedHint')}</Text>}
              {can.pay && <PayButton url={link.url} />}
              {can.share && (
                <Button
                  icon={QrCode}
                  label={t('payments.share')}
                  onPress={() => setSharing(true)}
                />
              )}
            </Card>
            <Facts facts={factsOf(link)} />
            {can.cancel && (
              <View className="px-3 pt-2">
                <Button
                  kind="danger"
                  label={t('payments.cancel')}
                  busy={cancelling}
                  onPress={cancel}
                />
              </View>
            )}
          </ScrollView>
        </Screen>
      </View>
      {sharing && <ShareSheetEntry link={link} onClosed={() => setSharing(false)} />}
    </View>
  );
}
