import { useSyncExternalStore } from 'react';
import { timeSince, type Length } from './wording';

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, 60_000);
  return () => clearInterval(timer);
}

export const useTimeWaited = (since: string, length: Length): string =>
  useSyncExternalStore(everyMinute, () => timeSince(since, length));
