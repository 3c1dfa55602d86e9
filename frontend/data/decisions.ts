import type { Approval } from '@diwan/contract/approvals';
import { statusAfter, type Verdict } from '@diwan/contract/decisions';
import { expenseRoutes } from '@diwan/contract/expenses';
import { itemRoutes } from '@diwan/contract/meeting-items';
import type { Person } from '@diwan/contract/mentions';
import type { QueryClient } from '@tanstack/react-query';
import { showDecision } from './decision-cache';
import { loadExpense } from './expenses';
import { failedWith } from './call-error';
import { call } from './http';
import { startWrite } from './writes';

export interface Ruling {
  /** As it is on screen, with its version. */
  record: Approval;
  verdict: Verdict;
  reason?: string | null;
}

export interface Outcome {
  record: Approval;
  /** Another decision got there first, and `record` holds that one. */
  tooLate: boolean;
}

export const loadApproval = async ({
  kind,
  id,
}: Pick<Approval, 'kind' | 'id'>): Promise<Approval> =>
  kind === 'expense'
    ? { ...(await loadExpense(id)), kind }
    : { ...(await call(itemRoutes.read, { id })), kind };

async function post({ record, verdict, reason }: Ruling): Promise<Approval> {
  const { id, kind } = record;
  if (kind === 'meeting_item') {
    return { ...(await call(itemRoutes[verdict], { id, body: { reason } })), kind };
  }
  const body = { reason, version: record.version };
  return { ...(await call(expenseRoutes[verdict], { id, body })), kind };
}

/** Losing a race is no failure to roll back: the record has left the inbox either way. */
async function send(ruling: Ruling): Promise<Outcome> {
  try {
    return { record: await post(ruling), tooLate: false };
  } catch (error) {
    if (!failedWith(error, 'already_decided')) throw error;
    const record = await loadApproval(ruling.record);
    if (record.status === 'pending') throw error;
    return { record, tooLate: true };
  }
}

/** The record as the server is expected to answer. */
function expected({ record, verdict, reason = null }: Ruling, { id, name }: Person): Approval {
  const pending = verdict === 'reset';
  const decision = pending
    ? { decided_by: null, decider: null, decided_at: null, reason: null }
    : { decided_by: id, decider: { id, name }, decided_at: new Date().toISOString(), reason };
  const { undo } = record.can;
  const can = { approve: pending, reject: pending, reset: !pending && undo, undo };
  const status = statusAfter[verdict];
  if (record.kind === 'meeting_item') return { ...record, ...decision, status, can };
  return {
    ...record,
    ...decision,
    status,
    version: record.version + 1,
    remaining_after: pending ? record.remaining_after : null,
    can: { ...can, edit: record.can.edit && verdict !== 'approve' },
  };
}

/** Approves, rejects or resets, at once in the dashboard, the inbox, lists and details. */
export function decide(client: QueryClient, ruling: Ruling, decider: Person): Promise<Outcome> {
  const kind = ruling.record.kind === 'expense' ? 'expense' : 'meeting';
  const waiting = ruling.verdict === 'reset' ? 1 : -1;
  return startWrite(
    client,
    {
      kind,
      queue: ruling.record.id,
      send,
      instant: {
        topics: ['dashboard', 'approval', kind],
        apply: () => showDecision(client, expected(ruling, decider), waiting),
      },
      keep: (_client, { record }) => showDecision(client, record),
    },
    ruling,
  );
}
