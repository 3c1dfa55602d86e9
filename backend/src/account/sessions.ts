import { hash, randomBytes } from 'node:crypto';
import { eq, not, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Services } from '../core/context';
import { now } from '../core/database/columns';
import { all, columns, json, one } from '../core/database/json';
import { template } from '../core/database/templates';
import { Refusal } from '../core/refusal';
import { signal } from '../core/signals';
import type { Viewer } from '../core/viewer';
import { users } from '../users/tables';
import { sessions } from './tables';

const fresh = sql`${sessions.last_used_at} > now() - interval '30 days'`;

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export async function startSession({ db }: Services, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.orm.insert(sessions).values({ token_hash: hash('sha256', token), user_id: userId });
  return token;
}

const holderOf = template(
  one(
    json({
      viewer: json(columns(users, 'id', 'role', 'name', 'locale')),
      // Noting each use would turn every read into a write.
      idle: sql<boolean>`${sessions.last_used_at} < now() - interval '10 minutes'`,
    }),
    sql`${sessions} join ${users} on ${users.id} = ${sessions.user_id}`,
    all(eq(sessions.token_hash, 'hash'), fresh, sql`${users.active}`),
  ),
  ['hash'],
);

export async function viewerOf({ db }: Services, token: string): Promise<Viewer | undefined> {
  const hashed = hash('sha256', token);
  const found = await db.read(holderOf([hashed]));
  if (found?.idle) {
    await db.orm.update(sessions).set({ last_used_at: now }).where(eq(sessions.token_hash, hashed));
  }
  return found?.viewer;
}

export async function authenticate(services: Services, request: FastifyRequest): Promise<Viewer> {
  const viewer = await viewerOf(services, bearerToken(request));
  if (viewer) return viewer;
  throw new Refusal('signed_out', { en: 'Please sign in again.', ar: 'يُرجى تسجيل الدخول مجددًا.' });
}

/** Ends the session with this token or, without one, all of the person's. */
export function endSessionsOf(services: Services, userId: string, token?: string): Promise<void> {
  return services.db.transaction(async () => {
    await services.db.orm
      .delete(sessions)
      .where(token ? eq(sessions.token_hash, hash('sha256', token)) : eq(sessions.user_id, userId));
    signal(services, { type: 'sessions', user_id: userId });
  });
}

export async function forgetExpiredSessions({ db }: Services): Promise<void> {
  await db.orm.delete(sessions).where(not(fresh));
}
