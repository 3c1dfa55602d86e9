import { isolate, type Locale } from '@diwan/contract/wording';
import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import { createInstance } from 'i18next';
import { texts } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof texts]: (typeof texts)[Feature]['en'] } };
  }
}

const bundle = (locale: Locale): { translation: object } => ({
  translation: Object.fromEntries(
    Object.entries(texts).map(([name, text]) => [name, text[locale]]),
  ),
});

const translator = createInstance();

export const currentLocale = (): Locale => translator.language as Locale;

void translator.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: { en: bundle('en'), ar: bundle('ar') },
  interpolation: { escape: (value) => isolate(value, currentLocale()) },
});

/** Call it while rendering, never while a module loads. A new language restarts the app. */
export const t = translator.t.bind(translator);

export function speak(locale: Locale): void {
  dayjs.locale(locale);
  void translator.changeLanguage(locale);
}
