import { createContext, use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { View } from 'react-native';

/** Scrolls the form around a field to that field. */
export const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

export type FocusRef = Ref<{ focus: () => void }>;

/** A refused form focuses its first faulty field. One that takes no typing comes into view instead. */
export function useRevealed(focusRef: FocusRef | undefined): RefObject<View | null> {
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(focusRef, () => ({
    focus() {
      if (frame.current) reveal?.(frame.current);
    },
  }));
  return frame;
}
