import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryPanel } from '@/components/entry/EntryPanel';
import { Button } from '@/components/kit/Button';
import { TextField } from '@/components/kit/fields/TextField';
import { Failure } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useCodeEntry } from '@/hooks/entry/useCodeEntry';
import { t } from '@/locales';

export default function CodeScreen(): ReactElement {
  const { email, control, verify, resend, busy, failure } = useCodeEntry();
  if (!email) return <Redirect href="/sign-in" />;
  return (
    <EntryPanel title={t('entry.codeTitle')}>
      <Text color="onSurfaceVariant">{t('entry.codeSent', { email })}</Text>
      <TextField
        control={control}
        name="code"
        label={t('entry.code')}
        kind="code"
        autoFocus
        onSubmitEditing={verify}
      />
      <Failure message={failure} />
      <Button label={t('entry.verify')} busy={busy} onPress={verify} />
      <Button kind="text" label={t('entry.resend')} onPress={resend} />
      <Button
        kind="text"
        label={t('entry.changeEmail')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </EntryPanel>
  );
}
