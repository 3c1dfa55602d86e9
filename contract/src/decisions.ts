import * as z from 'zod';
import { longText } from './fields';
import { person } from './mentions';

export const decisionStatuses = ['pending', 'approved', 'rejected'] as const;
export const decisionStatus = z.enum(decisionStatuses);
export type DecisionStatus = z.infer<typeof decisionStatus>;

export const verdicts = ['approve', 'reject', 'reset'] as const;
export type Verdict = (typeof verdicts)[number];

export const statusAfter = {
  approve: 'approved',
  reject: 'rejected',
  reset: 'pending',
} as const satisfies Record<Verdict, DecisionStatus>;

/** What expenses and meeting items both keep about their decision. */
export const decision = z.object({
  status: decisionStatus,
  decided_by: z.string().nullable(),
  decider: person.nullable(),
  decided_at: z.string().nullable(),
  reason: z.string().nullable(),
});
export type Decision = z.infer<typeof decision>;

/** `undo` says that the caller could reset a decision that they made now. */
export const decisionActions = [...verdicts, 'undo'] as const;

export const decisionInput = z.object({ reason: longText.nullish() });
export type DecisionInput = z.output<typeof decisionInput>;
