import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import {
  PLAN_EACH_TIME,
  statementLogger,
  type Connection,
  type Driver,
  type Listener,
  type Row,
} from './driver';

const connectionOver = (client: pg.Pool | pg.PoolClient): Connection => ({
  orm: drizzle({ client, logger: statementLogger }),
  // A named statement is planned once for each connection.
  async query(text, values) {
    const name = text.includes(PLAN_EACH_TIME) ? undefined : hash('sha1', text);
    return (await client.query<Row>({ name, text, values })).rows;
  },
  script: async (text) => [await client.query<Row>(text)].flat().flatMap(({ rows }) => rows),
});

export function openPostgres(url: string, log: Logger): Driver {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    options: '-c jit=off -c timezone=UTC',
  };
  const pool = new pg.Pool({ ...config, idleTimeoutMillis: 0, maxLifetimeSeconds: 3600 });
  const noteLoss = (error: Error): void => log.warn(`Database connection: ${error.message}`);
  pool.on('connect', (client) => client.on('error', noteLoss)).on('error', () => undefined);

  const listening = new Set<pg.Client>();

  async function listen(name: string, listener: Listener): Promise<void> {
    const client = new pg.Client({ ...config, keepAlive: true }).on('error', noteLoss);
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    await client.connect();
    await client.query(`listen ${name}`);
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      void resume(name, listener);
    });
  }

  async function resume(name: string, listener: Listener): Promise<void> {
    while (!pool.ending) {
      try {
        await listen(name, listener);
        return listener.onGap();
      } catch {
        await sleep(500);
      }
    }
  }

  return {
    ...connectionOver(pool),
    listen,
    async migrate(migrationsFolder) {
      const client = await pool.connect();
      try {
        await client.query(`select pg_advisory_lock(hashtext('diwan migrations'))`);
        await migrate(drizzle({ client }), { migrationsFolder });
      } finally {
        // Dropping the connection frees the lock.
        client.release(true);
      }
    },
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('begin');
        const result = await work(connectionOver(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(noteLoss);
        throw error;
      } finally {
        client.release();
      }
    },
    async close() {
      await Promise.all([pool.end(), ...[...listening].map((client) => client.end())]);
    },
  };
}
