import { recordKind, type RecordKind } from '@diwan/contract/records';
import type { QueryClient } from '@tanstack/react-query';

export type Topic = RecordKind | 'dashboard' | 'approval' | 'server';

const everything: Topic[] = ['dashboard', 'approval', ...recordKind.options];

/** Where a change to each kind of record can show. */
const showsIn: Record<RecordKind, Topic[]> = {
  // Membership and roles decide what is visible anywhere.
  project: everything,
  user: everything,
  task: ['task', 'dashboard', 'project', 'file', 'notification'],
  meeting: ['meeting', 'dashboard', 'approval', 'file', 'notification'],
  expense: ['expense', 'dashboard', 'approval', 'project', 'file', 'notification'],
  file: ['file', 'meeting', 'expense', 'asset', 'approval'],
  asset: ['asset', 'file'],
  payment_link: ['payment_link'],
  notification: ['notification'],
};

const GATHER_MS = 30;
const REST_MS = 1000;

interface Backlog {
  topics: Set<Topic>;
  scheduled: boolean;
  restUntil: number;
}

const backlogs = new WeakMap<QueryClient, Backlog>();

/** Waits out writes, whose instant effect an older answer would undo, and loads still under way. */
function flushSoon(client: QueryClient, backlog: Backlog): void {
  backlog.scheduled = true;
  setTimeout(
    () => {
      const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
        backlog.topics.has(queryKey[0] as Topic);
      if (client.isMutating() + client.isFetching({ predicate }) > 0)
        return flushSoon(client, backlog);
      const topics = [...backlog.topics];
      Object.assign(backlog, {
        topics: new Set(),
        scheduled: false,
        restUntil: Date.now() + REST_MS,
      });
      topics.forEach((topic) => void client.invalidateQueries({ queryKey: [topic] }));
    },
    Math.max(GATHER_MS, backlog.restUntil - Date.now()),
  );
}

/**
 * Reloads what a change may have touched or, without a kind, everything. A burst of other people's
 * changes costs one reload a second; the person's `own` change does not wait its turn.
 */
export function noteChange(client: QueryClient, kind?: RecordKind, own = false): void {
  const topics = kind ? showsIn[kind] : everything;
  // The write that is settling still counts as one.
  if (own && client.isMutating() <= 1) {
    return topics.forEach((topic) => void client.invalidateQueries({ queryKey: [topic] }));
  }
  const backlog = backlogs.get(client) ?? { topics: new Set(), scheduled: false, restUntil: 0 };
  backlogs.set(client, backlog);
  topics.forEach((topic) => backlog.topics.add(topic));
  if (!backlog.scheduled) flushSoon(client, backlog);
}
