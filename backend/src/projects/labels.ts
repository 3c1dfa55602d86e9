import type { ProjectLabel } from '@diwan/contract/mentions';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { all, columns, exists, json, one } from '../core/database/json';
import { notFound } from '../core/refusal';
import type { Viewer } from '../core/viewer';
import { projectVisible } from './policy';
import { projects } from './tables';

/** A value of the project that a record points at, or null if the viewer may not see it. */
export const ofProject = <Value>(
  viewer: Viewer,
  id: Column | string,
  value: SQL<Value>,
): SQL<Value | null> =>
  // In the lookup's own condition, the viewer's projects would be sorted anew for every row.
  one(
    sql<Value>`case when ${projectVisible(viewer)} then ${value} end`,
    projects,
    eq(projects.id, id),
  );

export const projectLabel = (viewer: Viewer, id: Column | string): SQL<ProjectLabel | null> =>
  ofProject(viewer, id, json(columns(projects, 'id', 'name')));

/** Checks a request's `project_id`. */
export async function requireProject(
  { db, viewer }: Context,
  id: string | null | undefined,
): Promise<void> {
  if (id && !(await db.read(exists(projects, all(eq(projects.id, id), projectVisible(viewer)))))) {
    throw notFound('project_id');
  }
}
