import type { RecordKind } from '@diwan/contract/records';
import {
  useMutation,
  useQueryClient,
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

/** Every write goes through here: blocked offline, and followed by a reload of what it touched. */
export function useWrite<Input, Result>({
  kind,
  send,
  instant,
  keep,
  quiet,
  queue,
}: Write<Input, Result>): Writer<Input, Result> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(input),
    meta: { quiet },
    scope: queue ? { id: queue } : undefined,
    onMutate(input) {
      requireOnline();
      const before = (instant?.topics ?? []).flatMap((topic) => {
        void client.cancelQueries({
          queryKey: [topic],
          predicate: ({ state }) => state.data !== undefined,
        });
        return client.getQueriesData({ queryKey: [topic] });
      });
      instant?.apply(client, input);
      return before;
    },
    onSuccess: (result, input) => keep?.(client, result, input),
    onError: (_error, _input, before) =>
      before?.forEach(([key, data]) => client.setQueryData(key, data)),
    onSettled: () => noteChange(client, kind, true),
  });
}
