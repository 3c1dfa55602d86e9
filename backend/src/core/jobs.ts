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

interface Answer {
  rows?: unknown[];
}

const retrying = { retryLimit: 16, retryDelay: 2, retryBackoff: true, expireInSeconds: 300 };

export class Jobs {
  readonly #boss: PgBoss;
  readonly #workers = new Map<string, string>();
  readonly #queues: PgBoss.Queue[] = [];
  readonly #starters: (() => Promise<void>)[] = [];
  readonly #statements = new Set<Promise<unknown>>();
  #started = false;

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
  ) {
    const executeSql = (text: string, values?: unknown[]): Promise<Answer> =>
      this.#execute(text, values);
    this.#boss = new PgBoss({ db: { executeSql } as PgBoss.Db });
    this.#boss.on('error', (error) => log.warn(`Job queue: ${error.message}`));
  }

  /** Says what a job does. Call it while the server is being built. */
  work<Data extends object>(
    { name, cron }: Job<Data>,
    run: (data: Data, lastTry: boolean) => Promise<void>,
  ): void {
    this.#queues.push({ name, ...(cron ? { retryLimit: 0 } : retrying) });
    this.#starters.push(async () => {
      if (cron) await this.#boss.schedule(name, cron);
      const worker = await this.#boss.work<Data>(name, { includeMetadata: true }, async (batch) => {
        try {
          for (const job of batch) await run(job.data, job.retryCount >= job.retryLimit);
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

  /** After this, jobs can be added. */
  async openQueues(): Promise<void> {
    await this.#boss.start();
    for (const queue of this.#queues) await this.#boss.createQueue(queue.name, queue);
  }

  async startWorking(): Promise<void> {
    for (const start of this.#starters) await start();
    this.#started = true;
  }

  async stop(): Promise<void> {
    // pg-boss waits for running jobs, but not for one that it is just fetching or marking as done.
    for (const name of this.#workers.keys()) await this.#boss.offWork(name);
    await Promise.allSettled(this.#statements);
    await this.#boss.stop({ timeout: 5000 });
    await Promise.allSettled(this.#statements);
  }

  async #execute(text: string, values?: unknown[]): Promise<Answer> {
    const { inTransaction } = this.db;
    const statement = this.#send(text, values);
    this.#statements.add(statement);
    try {
      return { rows: await statement };
    } catch (error) {
      if (inTransaction || !this.#started) throw error;
      // pg-boss does not await its bookkeeping, so a failure there would end the process. A job
      // that could not be marked expires and is run again.
      this.log.warn(`Job queue: ${String(error)}`);
      return {};
    } finally {
      this.#statements.delete(statement);
    }
  }

  #send(text: string, values?: unknown[]): Promise<unknown[]> {
    const { db } = this;
    if (!values) return db.connection.script(text);
    if (!text.includes('create_queue(')) return db.connection.query(text, values);
    // Two processes that create queues at the same moment would deadlock.
    return db.transaction(async () => {
      await db.connection.script(`select pg_advisory_xact_lock(hashtext('diwan queues'))`);
      return db.connection.query(text, values);
    });
  }

  #wake(name: string): void {
    const worker = this.#workers.get(name);
    if (worker) this.#boss.notifyWorker(worker);
  }
}
