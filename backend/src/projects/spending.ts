import type { DecisionStatus } from '@diwan/contract/decisions';
import { sql, type SQL } from 'drizzle-orm';
import { literal } from '../core/database/json';
import { expenses } from '../expenses/tables';
import { projects } from './tables';

// Exact numerics for the current row of `projects`.

const total = (status: DecisionStatus): SQL =>
  sql`(select coalesce(sum(cost.amount), 0.000) from ${expenses} cost
    where cost.project_id = ${projects.id} and cost.status = ${literal(status)})`;

export const spent = total('approved');
export const pendingSpend = total('pending');
export const remaining = sql`(${projects.budget} - ${spent})`;

export const asMoney = (numeric: SQL): SQL<string> => sql`(${numeric})::text`;
