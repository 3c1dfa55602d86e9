import { codeRequest } from '@diwan/contract/account';
import type { Role } from '@diwan/contract/users';
import { router } from 'expo-router';
import type { Control } from 'react-hook-form';
import { requestCode, useDemoSignIn, useIsDemo } from '@/data/account';
import { useSubmission } from '@/forms/useSubmission';

interface SignIn {
  control: Control<{ email: string }>;
  sendCode: () => void;
  busy: boolean;
  failure?: string;
  /** Present only in the demo. */
  enterAs?: (role: Role) => void;
}

export function useSignIn(): SignIn {
  const { form, submit, busy, failure } = useSubmission(codeRequest, { email: '' });
  const demo = useDemoSignIn();
  return {
    control: form.control,
    busy: busy || demo.isPending,
    failure,
    sendCode: () =>
      submit(async ({ email }) => {
        await requestCode({ email });
        router.push({ pathname: '/code', params: { email } });
      }),
    enterAs: useIsDemo() ? demo.mutate : undefined,
  };
}
