import type { Approval } from '@diwan/contract/approvals';
import { decisionInput, type DecisionInput } from '@diwan/contract/decisions';
import { useEffect } from 'react';
import { requireOnline } from '@/data/http';
import { useSubmission, type Submission } from '@/forms/useSubmission';
import { useAccount } from '@/hooks/shell/useAccount';
import { useDecision } from './useDecision';

/** Outlives the sheet, so that neither closing it nor a refusal loses what was typed. */
const unsentReasons = new Map<string, DecisionInput['reason']>();

interface Rejection extends Pick<Submission<DecisionInput, DecisionInput>, 'form' | 'failure'> {
  reject: () => void;
}

export function useRejection(record: Approval, onSent: () => void): Rejection {
  const key = useAccount().id + record.id;
  const { reject } = useDecision(record);
  const { form, submit, failure } = useSubmission(decisionInput, {
    reason: unsentReasons.get(key) ?? '',
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void unsentReasons.set(key, values.reason),
      }),
    [form, key],
  );

  async function send({ reason }: DecisionInput): Promise<void> {
    requireOnline();
    onSent();
    if (await reject(reason)) unsentReasons.delete(key);
  }

  return { form, failure, reject: () => submit(send) };
}
