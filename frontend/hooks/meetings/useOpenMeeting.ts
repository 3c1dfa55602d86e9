import type { Meeting } from '@diwan/contract/meetings';
import { useLocalSearchParams } from 'expo-router';
import type { Loadable } from '@/components/kit/loadable';
import { useMeeting } from '@/data/meetings';

/** The meeting that the route names. */
export const useOpenMeeting = (): Loadable<Meeting> =>
  useMeeting(useLocalSearchParams<{ id: string }>().id);
