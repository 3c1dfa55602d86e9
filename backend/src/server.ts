import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { authenticate } from './account/sessions';
import type { Services } from './core/context';
import { openDatabase } from './core/database/open';
import { createApi, type Feature } from './core/http/api';
import { createApp } from './core/http/app';
import { Jobs } from './core/jobs';
import { createLog } from './core/log';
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
    if (!error.syscall) throw error;
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or set PORT.`
        : `Diwan cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });
}

async function prepareDataFolder({ dataDir }: Settings): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Diwan cannot write to ${dataDir} (${code}). Check DATA_DIR.`);
  }
}

const DRAIN_MS = 5000;

/** Lets running requests finish, without waiting on connections that are only kept alive. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => [sweeping, deadline].forEach(clearTimeout));
}

export async function startServer(edition: Edition): Promise<Server> {
  const { settings, mail } = edition;
  const log = createLog(settings.logLevel);
  await prepareDataFolder(settings);
  const db = await openDatabase(settings, log);
  const services: Services = { settings, log, db, mail, jobs: new Jobs(db, log) };
  const app = await createApp(settings, log);

  async function stop(): Promise<void> {
    await drain(app);
    await services.jobs.stop();
    await db.close();
  }

  try {
    const api = createApi(app, services, (request) => authenticate(services, request));
    for (const feature of [...features, ...edition.extraFeatures]) await feature(api);
    await services.jobs.openQueues();
    await edition.prepare(services);
    await listen(app, settings);
    await services.jobs.startWorking();
  } catch (error) {
    await stop();
    throw error;
  }
  return { app, services, stop };
}
