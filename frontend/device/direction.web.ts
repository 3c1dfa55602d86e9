import { I18nManager } from 'react-native';
import type { Direction } from './direction';

const STORED = 'diwan.direction';

export const direction: Direction = localStorage.getItem(STORED) === 'rtl' ? 'rtl' : 'ltr';

export const rootDirectionProps = { dir: direction };

// react-native-web always answers left-to-right, and libraries ask it while they load.
const isRTL = direction === 'rtl';
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
Object.assign(document.documentElement, { dir: direction, lang: isRTL ? 'ar' : 'en' });

export function applyDirection(wanted: Direction): Promise<void> {
  if (wanted === direction) return Promise.resolve();
  localStorage.setItem(STORED, wanted);
  location.reload();
  // The page is going away; nothing after this should run.
  return new Promise(() => undefined);
}
