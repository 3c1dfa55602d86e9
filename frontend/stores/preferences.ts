import type { Theme } from '@diwan/contract/account';
import type { Locale } from '@diwan/contract/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { applyDirection } from '@/device/direction';
import { speak } from '@/locales';

export interface Look {
  locale: Locale;
  theme: Theme;
}

interface Preferences extends Look {
  /** What was chosen on this device, which wins over the account. */
  chosen: Partial<Look>;
}

const KEY = 'diwan.preferences';

export const usePreferences = create<Preferences>(() => ({
  locale: 'en',
  theme: 'system',
  chosen: {},
}));

async function apply(changes: Partial<Preferences>): Promise<void> {
  const next = { ...usePreferences.getState(), ...changes };
  // Stored first, since a new direction restarts the app.
  await AsyncStorage.setItem(KEY, JSON.stringify(next));
  await applyDirection(next.locale === 'ar' ? 'rtl' : 'ltr');
  speak(next.locale);
  usePreferences.setState(next);
}

export async function restorePreferences(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  await apply(
    stored
      ? (JSON.parse(stored) as Preferences)
      : { locale: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en' },
  );
}

export const chooseLook = (look: Partial<Look>): Promise<void> =>
  apply({ ...look, chosen: { ...usePreferences.getState().chosen, ...look } });

export const inheritLook = ({ locale, theme }: Look): Promise<void> =>
  apply({ locale, theme, ...usePreferences.getState().chosen });
