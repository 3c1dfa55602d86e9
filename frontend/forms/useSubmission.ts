import { describeIssue } from '@diwan/contract/problems';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { CallError } from '@/data/call-error';
import { currentLocale } from '@/locales';

export interface Submission<Values extends FieldValues, Valid> {
  form: UseFormReturn<Values, unknown, Valid>;
  /** Validates, then sends. Whatever fails shows under its field or as `failure`; nothing typed is lost. */
  submit: (send: (valid: Valid) => Promise<unknown>) => void;
  busy: boolean;
  failure: string | undefined;
}

/** A form over one of the contract's schemas. Give every field on screen a default, even `null`. */
export function useSubmission<Values extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Values>,
  defaultValues: DefaultValues<Values>,
): Submission<Values, Valid> {
  const form = useForm<Values, unknown, Valid>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, currentLocale()) }),
  });
  const [failure, setFailure] = useState<string>();
  const sending = useRef(false);

  function showFailure(error: unknown): void {
    if (!(error instanceof CallError)) throw error;
    const onScreen = Object.entries(error.fields).filter(([name]) => name in defaultValues);
    onScreen.forEach(([name, message]) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: true }),
    );
    if (onScreen.length === 0) setFailure(error.message);
  }

  function submit(send: (valid: Valid) => Promise<unknown>): void {
    if (sending.current) return;
    sending.current = true;
    setFailure(undefined);
    void form
      .handleSubmit((valid) => send(valid).catch(showFailure))()
      .finally(() => (sending.current = false));
  }

  return { form, submit, failure, busy: form.formState.isSubmitting };
}
