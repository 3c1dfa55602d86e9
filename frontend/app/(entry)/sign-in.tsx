import type { ReactElement } from 'react';
import { DemoAccounts } from '@/components/entry/DemoAccounts';
import { EntryPanel } from '@/components/entry/EntryPanel';
import { Button } from '@/components/kit/Button';
import { TextField } from '@/components/kit/fields/TextField';
import { Failure } from '@/components/kit/Notice';
import { useSignIn } from '@/hooks/entry/useSignIn';
import { t } from '@/locales';

export default function SignInScreen(): ReactElement {
  const { control, sendCode, busy, failure, enterAs } = useSignIn();
  return (
    <EntryPanel title={t('entry.title')}>
      <TextField
        control={control}
        name="email"
        label={t('entry.email')}
        kind="email"
        onSubmitEditing={sendCode}
      />
      <Failure message={failure} />
      <Button label={t('entry.sendCode')} busy={busy} onPress={sendCode} />
      {enterAs && <DemoAccounts onPick={enterAs} />}
    </EntryPanel>
  );
}
