import type { Theme } from '@diwan/contract/account';
import { Appearance } from 'react-native';

/** Makes the system's own parts, such as the keyboard and date picker, follow the app's theme. */
export function applyAppearance(theme: Theme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
