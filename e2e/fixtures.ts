import { test as base, expect } from '@playwright/test';
import { openAgency } from '../backend/test/agency';

/** Stores what a device remembers, once, so that a reload finds whatever the app has left there. */
function remember(entries) {
  if (localStorage.getItem('test.prepared')) return;
  Object.entries({ ...entries, 'test.prepared': 'yes' }).forEach(([key, value]) =>
    localStorage.setItem(key, value),
  );
}

export const test = base.extend({
  /** Settings for this file's servers, such as `{ DEMO_SEED: 'sample' }`. */
  environment: [{}, { option: true }],

  /** A server of this test's own, with the API callers of `backend/test/agency`. */
  agency: async ({ environment }, provide) => {
    const agency = await openAgency(environment);
    await provide(agency);
    await agency.close();
  },

  /** Opens the app on a new device: signed in as `person`, or signed out without one. */
  open: async ({ agency, browser }, provide) => {
    const devices = [];
    const crashes = [];
    await provide(
      async (person, path = '/', { locale = 'en', theme = 'light', ...device } = {}) => {
        const context = await browser.newContext(device);
        devices.push(context);
        await context.addInitScript(remember, {
          'diwan.direction': locale === 'ar' ? 'rtl' : 'ltr',
          'diwan.preferences': JSON.stringify({ locale, theme, chosen: {} }),
          ...(person && {
            'diwan.token': person.token,
            'diwan.account': JSON.stringify(await person.edit('/me', { locale, theme })),
          }),
        });
        const page = await context.newPage();
        page.on('pageerror', (error) => crashes.push(error.stack));
        await page.goto(`${agency.url}/app${path}`);
        return page;
      },
    );
    await Promise.all(devices.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };

/** Screens behind the present one stay in the page, so text is looked for among what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
