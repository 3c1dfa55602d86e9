import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { watchReachability } from '@/data/reachability';
import { queryClientOf, resumeSession } from '@/data/session';
import { restorePreferences, usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { fontFiles } from '@/theme/typography';

void preventAutoHideAsync();

interface Startup {
  ready: boolean;
  signedIn: boolean;
  locale: string;
  queryClient: QueryClient;
}

/** Reads all that the first screen needs from the device. No request stands in its way. */
export function useStartup(): Startup {
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const token = useSession((state) => state.session?.token);
  const locale = usePreferences((state) => state.locale);
  // A browser swaps fonts in as they arrive.
  const ready = restored && (Platform.OS === 'web' || fontsLoaded || fontFailure !== null);

  useEffect(() => {
    void restorePreferences()
      .then(resumeSession)
      .finally(() => setRestored(true));
    return watchReachability();
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return { ready, locale, signedIn: token !== undefined, queryClient: queryClientOf(token) };
}
