import { useState } from 'react';
import { afterPaint } from '@/device/paint';

/**
 * For a tap that takes a row away. The row alone answers in the tap's own frame; the change, which
 * draws the list and the counts again, follows in the next.
 */
export function useLeaving(): [leaving: boolean, leave: (change: () => void) => void] {
  const [leaving, setLeaving] = useState(false);
  function leave(change: () => void): void {
    if (leaving) return;
    setLeaving(true);
    afterPaint(() => {
      change();
      setLeaving(false);
    });
  }
  return [leaving, leave];
}
