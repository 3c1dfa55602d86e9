import { useSyncExternalStore } from 'react';
import { timeSince } from './wording';

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, 60_000);
  return () => clearInterval(timer);
}

export const useTimeWaited = (since: string): string =>
  useSyncExternalStore(everyMinute, () => timeSince(since));
