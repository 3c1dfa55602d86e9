import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/kit/Button';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';

/** Opens the provider's page in the browser; card details never pass through Diwan. */
export function PayButton({ url }: { url: string }): ReactElement {
  const open = (): void => void Linking.openURL(url).catch(() => toast(t('payments.notOpened')));
  return <Button label={t('payments.pay')} onPress={open} />;
}
