import { useEffect } from 'react';
import { dismissToast } from '@/stores/toasts';

/** For what appears where toasts do: one left from an earlier action would lie over it. */
export function useToastCleared(appearing: unknown): void {
  useEffect(() => {
    if (appearing) dismissToast();
  }, [appearing]);
}
