import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;

/** True just after a decision, when a double tap would land on whatever has taken the row's place. */
export const useTapPause = create<boolean>(() => false);

export function pauseTaps(): void {
  useTapPause.setState(true);
  setTimeout(() => useTapPause.setState(false), DOUBLE_TAP_MS);
}
