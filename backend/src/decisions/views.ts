import type { Decision, decisionActions } from '@diwan/contract/decisions';
import { not, sql, type SQL } from 'drizzle-orm';
import { all, bool, typed, type Fields } from '../core/database/json';
import { isManager, type Viewer } from '../core/viewer';
import type { expenses } from '../expenses/tables';
import type { meetingItems } from '../meetings/tables';
import { optionalPerson } from '../users/views';

export type Decidable = typeof expenses | typeof meetingItems;

export const mayResetDecisions = isManager;

export const isPending = (table: Decidable): SQL<boolean> => sql`${table.status} = 'pending'`;

export const decisionFields = (viewer: Viewer, table: Decidable): Fields<Decision> => ({
  status: typed(table.status),
  decided_by: typed(table.decided_by),
  decider: optionalPerson(viewer, table.decided_by),
  decided_at: typed(table.decided_at),
  reason: typed(table.reason),
});

export const decisionAbilities = (
  viewer: Viewer,
  table: Decidable,
  mayDecide: SQL<boolean>,
): Record<(typeof decisionActions)[number], SQL<boolean>> => ({
  approve: all(isPending(table), mayDecide),
  reject: all(isPending(table), mayDecide),
  reset: all(not(isPending(table)), mayResetDecisions(viewer)),
  undo: bool(mayResetDecisions(viewer)),
});
