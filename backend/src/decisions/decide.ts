import { statusAfter, type Decision, type Verdict } from '@diwan/contract/decisions';
import { isolate, type Locale } from '@diwan/contract/wording';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { now } from '../core/database/columns';
import { all, exists } from '../core/database/json';
import { lockRow } from '../core/database/locks';
import { permit, Refusal } from '../core/refusal';
import { noDecision } from './tables';
import { mayResetDecisions, type Decidable } from './views';

interface Deciding<Decided> {
  table: Decidable;
  id: string;
  verdict: Verdict;
  reason?: string | null;
  /** Whether the caller may approve and reject this row of `table`, whatever its status. */
  mayDecide: SQL<boolean>;
  /** Loads the record through its visibility rule. */
  read(): Promise<Decided>;
  /** What goes with a change, such as alerts. It runs in the transaction, and may refuse. */
  onChange(before: Decided): Promise<void> | void;
}

function alreadyDecided({ status, decider }: Decision): Refusal {
  const who = (locale: Locale): string => isolate(decider?.name ?? '', locale);
  return new Refusal(
    'already_decided',
    status === 'approved'
      ? { en: `Already approved by ${who('en')}.`, ar: `سبق الاعتماد بواسطة ${who('ar')}.` }
      : { en: `Already rejected by ${who('en')}.`, ar: `سبق الرفض بواسطة ${who('ar')}.` },
  );
}

/**
 * Decides a pending record once, or resets it for a manager. Of two decisions, the second waits for
 * the first and is then told who made it. Resetting a pending record changes nothing.
 */
export function decide<Decided extends Decision>(
  context: Context,
  deciding: Deciding<Decided>,
): Promise<Decided> {
  const { db, viewer } = context;
  const { table, id, verdict, reason, mayDecide } = deciding;
  return db.transaction(async () => {
    await lockRow(db, table, id);
    const before = await deciding.read();
    if (verdict === 'reset') {
      permit(mayResetDecisions(viewer), {
        en: 'Only a manager can reset a decision.',
        ar: 'إلغاء القرار من صلاحية المدير فقط.',
      });
      if (before.status === 'pending') return before;
    } else {
      permit(await db.read(exists(table, all(eq(table.id, id), mayDecide))));
      if (before.status !== 'pending') throw alreadyDecided(before);
    }

    const decided = {
      status: statusAfter[verdict],
      decided_by: viewer.id,
      decided_at: now,
      reason: reason === '' ? null : reason,
    };
    await db.orm
      .update(table)
      .set(verdict === 'reset' ? noDecision : decided)
      .where(eq(table.id, id));
    await deciding.onChange(before);
    return deciding.read();
  });
}
