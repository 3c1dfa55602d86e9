import type { RecordKind } from '@diwan/contract/records';
import {
  useMutation,
  useQueryClient,
  type MutationOptions,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { noteChange, type Topic } from './changes';
import { requireOnline } from './http';

interface Write<Input, Result> {
  kind: RecordKind;
  send: (input: Input) => Promise<Result>;
  /** Shows the outcome before the server answers. It is undone if the server refuses. */
  instant?: { topics: Topic[]; apply: (client: QueryClient, input: Input) => void };
  /** Puts the server's answer into the cache. */
  keep?: (client: QueryClient, result: Result, input: Input) => void;
  /** The caller shows a failure itself, as a form does; otherwise it is a toast. */
  quiet?: boolean;
  /** Writes in one queue are sent one after another, as an action and its Undo must be. */
  queue?: string;
}

export type Writer<Input, Result> = UseMutationResult<Result, Error, Input>;

/** Cached answers that showed a write which was then refused. */
const disproved = new WeakSet<object>();

/** Applies a change to the cache, and answers with the way to take it back. */
function showAtOnce(client: QueryClient, topics: Topic[], apply: () => void): () => void {
  const loaded = topics.flatMap((topic) => {
    void client.cancelQueries({
      queryKey: [topic],
      predicate: ({ state }) => state.data !== undefined,
    });
    return client.getQueriesData<object>({ queryKey: [topic] });
  });
  apply();
  const changed = loaded.flatMap(([key, before]) => {
    const after = client.getQueryData<object>(key);
    return before && after && before !== after ? [{ key, before, after }] : [];
  });
  return () => {
    for (const { key, before, after } of changed) {
      disproved.add(after);
      // Of two refused writes, the second must not bring the first one's effect back.
      if (!disproved.has(before)) client.setQueryData(key, before);
    }
  };
}

/** Every write goes through here: blocked offline, and followed by a reload of what it touched. */
function asMutation<Input, Result>(
  client: QueryClient,
  { kind, send, instant, keep, quiet, queue }: Write<Input, Result>,
): MutationOptions<Result, Error, Input, (() => void) | undefined> {
  return {
    mutationFn: (input) => send(input),
    meta: { quiet },
    scope: queue ? { id: queue } : undefined,
    onMutate(input) {
      requireOnline();
      return instant && showAtOnce(client, instant.topics, () => instant.apply(client, input));
    },
    onSuccess: (result, input) => keep?.(client, result, input),
    onError: (_error, _input, takeBack) => takeBack?.(),
    onSettled: () => noteChange(client, kind, true),
  };
}

export const useWrite = <Input, Result>(write: Write<Input, Result>): Writer<Input, Result> =>
  useMutation(asMutation(useQueryClient(), write));

/** For a write whose progress no one shows, so that following it draws nothing. */
export const startWrite = <Input, Result>(
  client: QueryClient,
  write: Write<Input, Result>,
  input: Input,
): Promise<Result> =>
  client.getMutationCache().build(client, asMutation(client, write)).execute(input);
