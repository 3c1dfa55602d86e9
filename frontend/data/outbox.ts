import { demoRoutes, type Outbox } from '@diwan/contract/demo';
import type { Loadable } from '@/components/kit/loadable';
import { call } from './http';
import { useRead } from './queries';

export const useOutbox = (): Loadable<Outbox> =>
  useRead(['server', 'outbox'], (signal) => call(demoRoutes.outbox, {}, { signal }), {
    meta: { passing: true },
  });
