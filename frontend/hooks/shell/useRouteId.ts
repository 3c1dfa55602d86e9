import { useLocalSearchParams } from 'expo-router';

/** The `[id]` in this screen's address. */
export const useRouteId = (): string => useLocalSearchParams<{ id: string }>().id;
