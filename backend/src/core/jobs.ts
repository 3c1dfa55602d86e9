import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import { withoutValues } from './database/failures';

/** Durable work. A failed run is retried at growing intervals for about two days. */
export interface Job<Data extends object> {
  name: string;
  /** Repeats the job on this schedule (UTC), once across all processes. */
  cron?: string;
  /** Only carries the type of the job's data. */
  data?: Data;
}

const retrying = { retryLimit: 15, retryDelay: 2, retryBackoff: true, expireInSeconds: 300 };

export class Jobs {
  readonly #boss: PgBoss;
  readonly #workers = new Map<string, string>();
  readonly #starters: (() => Promise<void>)[] = [];

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
  ) {
    const executeSql = async (text: string, values?: unknown[]): Promise<{ rows: unknown[] }> => ({
      rows: await (values ? db.connection.query(text, values) : db.connection.script(text)),
    });
    this.#boss = new PgBoss({ db: { executeSql } });
    this.#boss.on('error', (error) => log.warn(`Job queue: ${error.message}`));
  }

  /** Says what a job does. Call it while the server is being built. */
  work<Data extends object>({ name, cron }: Job<Data>, run: (data: Data) => Promise<void>): void {
    this.#starters.push(async () => {
      await this.#boss.createQueue(name, { name, ...(cron ? { retryLimit: 0 } : retrying) });
      if (cron) await this.#boss.schedule(name, cron);
      const worker = await this.#boss.work<Data>(name, async (batch) => {
        try {
          for (const { data } of batch) await run(data);
        } catch (error) {
          this.log.warn({ err: withoutValues(error), job: name }, 'A job failed');
          throw withoutValues(error);
        } finally {
          this.#wake(name);
        }
      });
      this.#workers.set(name, worker);
    });
  }

  /** Joins the caller's transaction, so the job exists exactly when the change does. */
  async add<Data extends object>(job: Job<Data>, data: Data, startAfter?: Date): Promise<void> {
    await this.db.transaction(async () => {
      await this.#boss.send(job.name, data, { ...retrying, ...(startAfter && { startAfter }) });
      this.db.afterCommit(() => this.#wake(job.name));
    });
  }

  async start(): Promise<void> {
    await this.#boss.start();
    for (const start of this.#starters) await start();
  }

  stop(): Promise<void> {
    return this.#boss.stop({ timeout: 5000 });
  }

  #wake(name: string): void {
    const worker = this.#workers.get(name);
    if (worker) this.#boss.notifyWorker(worker);
  }
}
