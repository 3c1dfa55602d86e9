import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS tells beforehand.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${tense}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

/** The room for the home bar, which an open keyboard covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardShown() ? 0 : bottom;
}
