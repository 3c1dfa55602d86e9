import { projectStatuses, type ProjectStatus } from '@diwan/contract/projects';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, dinars, primaryId, searchKey, type IdColumn } from '../core/database/columns';
import { userId } from '../users/tables';

// Reversed, so that one descending sort puts active projects and new ones first.
export const projectStatusType = pgEnum(
  'project_status',
  projectStatuses.toReversed() as [ProjectStatus, ...ProjectStatus[]],
);

export const underWay = sql`status in ('planned', 'active', 'on_hold')`;

export const projects = pgTable(
  'projects',
  {
    id: primaryId(),
    name: text().notNull(),
    search: searchKey('name'),
    status: projectStatusType().notNull().default('active'),
    budget: dinars().notNull(),
    start_date: date(),
    end_date: date(),
    version: integer().notNull().default(1),
    created_by: userId().notNull(),
    created_at: createdAt(),
  },
  (table) => [
    index('projects_in_order').on(table.status, table.created_at, table.id),
    index('projects_by_budget').on(table.budget, table.id).where(underWay),
  ],
);

export const projectId = (): IdColumn => uuid().references(() => projects.id);

export const projectMembers = pgTable(
  'project_members',
  { project_id: projectId().notNull(), user_id: userId().notNull() },
  (table) => [
    primaryKey({ columns: [table.project_id, table.user_id] }),
    index('project_members_by_user').on(table.user_id, table.project_id),
  ],
);
