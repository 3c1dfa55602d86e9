import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/device/double-tap';

/** True just after a decision, when a double tap would land on whatever has taken the row's place. */
export const useTapPause = create<boolean>(() => false);

export function pauseTaps(): void {
  useTapPause.setState(true);
  setTimeout(() => useTapPause.setState(false), DOUBLE_TAP_MS);
}
