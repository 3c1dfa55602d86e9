import { useWindowDimensions } from 'react-native';

/** How much text fits across: `narrow` on the smallest phones, and `tight` at large text sizes. */
export function useRoom(): { narrow: boolean; tight: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return { narrow: room < 350, tight: room < 290 };
}
