import type { Meeting } from '@diwan/contract/meetings';
import type { Loadable } from '@/components/kit/loadable';
import { useMeeting } from '@/data/meetings';
import { useRouteId } from '@/hooks/shell/useRouteId';

/** The meeting that the route names. */
export const useRouteMeeting = (): Loadable<Meeting> => useMeeting(useRouteId());
