import type { Locale } from '@diwan/contract/wording';
import type { Logger } from 'pino';
import type { Mailer } from '../gateways/mail';
import type { Database } from './database/database';
import type { Jobs } from './jobs';
import type { Settings } from './settings';
import type { Viewer } from './viewer';

export interface Services {
  settings: Settings;
  log: Logger;
  db: Database;
  jobs: Jobs;
  mail: Mailer;
}

/** A request that needs no token. */
export interface OpenContext extends Services {
  locale: Locale;
}

export interface Context extends OpenContext {
  viewer: Viewer;
}
