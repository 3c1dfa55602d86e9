import { decisionStatuses } from '@diwan/contract/decisions';
import { sql } from 'drizzle-orm';
import { pgEnum, text } from 'drizzle-orm/pg-core';
import { instant } from '../core/database/columns';
import { userId } from '../users/tables';

export const decisionStatusType = pgEnum('decision_status', decisionStatuses);

export const decisionColumns = {
  status: decisionStatusType().notNull().default('pending'),
  decided_by: userId(),
  decided_at: instant(),
  reason: text(),
};

export const noDecision = {
  status: 'pending',
  decided_by: null,
  decided_at: null,
  reason: null,
} as const;

export const undecided = sql`status = 'pending'`;
