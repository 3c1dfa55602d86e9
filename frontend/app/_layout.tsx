import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Frame } from '@/components/kit/Frame';
import { useStartup } from '@/hooks/shell/useStartup';
import { Themed } from '@/theme/Themed';

export default function RootLayout(): ReactElement | null {
  const { ready, signedIn, locale, queryClient } = useStartup();
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Themed key={locale}>
        <Frame>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={signedIn}>
              <Stack.Screen name="(workspace)" />
            </Stack.Protected>
            <Stack.Protected guard={!signedIn}>
              <Stack.Screen name="(entry)/sign-in" />
              <Stack.Screen name="(entry)/code" />
            </Stack.Protected>
          </Stack>
        </Frame>
      </Themed>
    </QueryClientProvider>
  );
}
