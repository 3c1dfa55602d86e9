import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { authenticate } from './account/sessions';
import type { Services } from './core/context';
import { openDatabase } from './core/database/open';
import { createApi, type Feature } from './core/http/api';
import { createApp } from './core/http/app';
import { Jobs } from './core/jobs';
import type { Settings } from './core/settings';
import { StartupError } from './core/startup-error';
import { features } from './features';
import type { Mailer } from './gateways/mail';

/** What differs between the demo and production. */
export interface Edition {
  settings: Settings;
  mail: Mailer;
  extraFeatures: Feature[];
  /** Runs on the migrated database before the first request. */
  prepare(services: Services): Promise<void>;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  stop(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<void> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${port} is in use. Stop what uses it, or set PORT.`);
  });
}

export async function startServer(edition: Edition): Promise<Server> {
  const { settings, mail } = edition;
  const log = pino({ level: settings.logLevel });
  const db = await openDatabase(settings, log);
  const services: Services = { settings, log, db, mail, jobs: new Jobs(db, log) };
  const app = await createApp(log);

  async function stop(): Promise<void> {
    await app.close();
    await services.jobs.stop();
    await db.close();
  }

  try {
    const api = createApi(app, services, (request) => authenticate(services, request));
    for (const feature of [...features, ...edition.extraFeatures]) await feature(api);
    await services.jobs.start();
    await edition.prepare(services);
    await listen(app, settings);
  } catch (error) {
    await stop();
    throw error;
  }
  return { app, services, stop };
}
