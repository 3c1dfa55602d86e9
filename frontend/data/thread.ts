import type { Page } from '@diwan/contract/paging';
import { responseRoutes, type NewReply, type TaskResponse } from '@diwan/contract/responses';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { usePages } from './queries';
import { taskKeys } from './tasks';
import { useWrite, type Writer } from './writes';

type ThreadPage = Page<TaskResponse>;
type Thread = InfiniteData<ThreadPage, string | undefined>;

const PAGES_RELOADED = 2;

/** The newest entries joined to the known first page, whose cursor still leads to the older ones. */
function joined(newest: ThreadPage, known: ThreadPage): ThreadPage {
  const joint = known.items.findIndex(({ id }) => id === newest.items.at(-1)?.id);
  return joint < 0
    ? newest
    : { ...known, items: [...newest.items, ...known.items.slice(joint + 1)] };
}

/** Newest first. Entries never change, so a long thread reloads in one request and not one a page. */
export function useThread(id: string): PagedList<TaskResponse> {
  const client = useQueryClient();
  const key = taskKeys.thread(id);
  return usePages(key, async (cursor, signal) => {
    const load = (): Promise<ThreadPage> =>
      call(responseRoutes.list, { id, query: { cursor } }, { signal });
    const known = client.getQueryData<Thread>(key);
    if (!known || known.pages.length <= PAGES_RELOADED) return load();
    const page = known.pages[known.pageParams.indexOf(cursor)];
    if (cursor !== undefined) return page ?? load();
    const [first] = known.pages;
    return first ? joined(await load(), first) : load();
  });
}

function withReply(thread: Thread, reply: TaskResponse): Thread {
  if (thread.pages.some(({ items }) => items.some(({ id }) => id === reply.id))) return thread;
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, items: [reply, ...page.items] } : page,
  );
  return { ...thread, pages };
}

/** The caller shows a failure. */
export const useSendReply = (id: string): Writer<NewReply, TaskResponse> =>
  useWrite({
    kind: 'task',
    quiet: true,
    send: (body: NewReply) => call(responseRoutes.create, { id, body }),
    keep: (client, reply) =>
      client.setQueryData<Thread>(
        taskKeys.thread(id),
        (thread) => thread && withReply(thread, reply),
      ),
  });
