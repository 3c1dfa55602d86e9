import { codeAnswer } from '@diwan/contract/account';
import { useLocalSearchParams } from 'expo-router';
import type { Control } from 'react-hook-form';
import { signInWithCode, useResendCode } from '@/data/account';
import { useSubmission } from '@/forms/useSubmission';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';

interface CodeEntry {
  email: string;
  control: Control<{ email: string; code: string }>;
  verify: () => void;
  resend: () => void;
  busy: boolean;
  failure?: string;
}

export function useCodeEntry(): CodeEntry {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { form, submit, busy, failure } = useSubmission(codeAnswer, { email, code: '' });
  const resending = useResendCode();
  return {
    email,
    busy,
    failure,
    control: form.control,
    verify: () => submit(signInWithCode),
    resend: () => resending.mutate({ email }, { onSuccess: () => toast(t('entry.resent')) }),
  };
}
