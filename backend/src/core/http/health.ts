import { systemRoutes } from '@diwan/contract/system';
import { sql } from 'drizzle-orm';
import type { Feature } from './api';

export const health: Feature = ({ route }) => {
  route(systemRoutes.health, async ({ db, settings }) => {
    await db.read(sql`1`);
    return { status: 'ok' as const, demo: settings.mode === 'demo' };
  });
};
