import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { watchForeground } from '@/device/foreground';

export const deviceToday = (): string => dayjs().format('YYYY-MM-DD');

function watchDate(onChange: () => void): () => void {
  let midnight: ReturnType<typeof setTimeout>;
  function check(): void {
    onChange();
    clearTimeout(midnight);
    midnight = setTimeout(check, dayjs().endOf('day').diff() + 50);
  }
  check();
  // A phone stops timers while the app is away.
  const stop = watchForeground(check);
  return () => {
    clearTimeout(midnight);
    stop();
  };
}

/** The device's date as `YYYY-MM-DD`. Call it once for a screen, not for each row. */
export const useToday = (): string => useSyncExternalStore(watchDate, deviceToday);
