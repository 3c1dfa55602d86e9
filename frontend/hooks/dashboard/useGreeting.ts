import { useSyncExternalStore } from 'react';
import { watchForeground } from '@/device/foreground';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { firstName } from '@/locales/format';

function partOfDay(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function useGreeting(): string {
  const part = useSyncExternalStore(watchForeground, partOfDay);
  return t(`dashboard.greeting.${part}`, { name: firstName(useAccount().name) });
}
