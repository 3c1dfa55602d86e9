import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export type Direction = 'ltr' | 'rtl';

const LAST_ASKED = 'diwan.direction';

/** Fixed while the app runs. */
export const direction: Direction = I18nManager.isRTL ? 'rtl' : 'ltr';

export const rootDirectionProps = {};

/** Restarts the app if it must, and only once, so a host that ignores the request cannot loop. */
export async function applyDirection(wanted: Direction): Promise<void> {
  I18nManager.allowRTL(wanted === 'rtl');
  I18nManager.forceRTL(wanted === 'rtl');
  const lastAsked = await AsyncStorage.getItem(LAST_ASKED);
  await AsyncStorage.setItem(LAST_ASKED, wanted);
  if (wanted !== direction && wanted !== lastAsked) await reloadAppAsync();
}
