import type { Theme } from '@diwan/contract/account';

export function applyAppearance(theme: Theme): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
