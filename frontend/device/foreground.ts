import { AppState } from 'react-native';

/** Calls back whenever the app comes to the front or leaves it; answers with the way to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const watching = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => watching.remove();
}
