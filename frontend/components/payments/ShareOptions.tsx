import type { PaymentLink } from '@diwan/contract/payment-links';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/kit/Button';
import { Failure, Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useLinkCopy, useSmsForm } from '@/hooks/payments/useShareSheet';
import { t } from '@/locales';
import { dinars, dotted } from '@/locales/format';
import { MobileField } from './MobileField';

function SmsForm({ link }: { link: PaymentLink }): ReactElement {
  const { control, send, ready, busy, failure, note } = useSmsForm(link);
  return (
    <>
      <MobileField control={control} name="customer_mobile" label={t('payments.mobile')} />
      <Failure message={failure} />
      <Notice message={!failure && note} />
      <Button
        icon={MessageSquareText}
        label={t('payments.sendSms')}
        disabled={!ready}
        busy={busy}
        onPress={send}
      />
    </>
  );
}

export function ShareOptions({ link }: { link: PaymentLink }): ReactElement {
  const { copy, copied } = useLinkCopy(link.url);
  return (
    <View className="gap-3 px-4 pb-4">
      {/* Black on white in both themes, with the margin that scanners need. */}
      <View
        accessible
        role="img"
        aria-label={t('payments.qrCode')}
        className="self-center overflow-hidden rounded-card"
      >
        <QRCode value={link.url} size={232} quietZone={24} />
      </View>
      <Text variant="title" align="center" numberOfLines={2}>
        {dotted(dinars(link.amount), link.customer_name)}
      </Text>
      <Button
        kind="tonal"
        icon={copied ? Check : Copy}
        label={t(copied ? 'payments.copied' : 'payments.copy')}
        onPress={copy}
      />
      {copied === false && (
        <>
          <Notice tone="error" message={t('payments.notCopied')} />
          <Text selectable variant="note">
            {link.url}
          </Text>
        </>
      )}
      <SmsForm link={link} />
    </View>
  );
}
