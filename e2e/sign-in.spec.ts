import { button, expect, shown, test } from './fixtures';

const codeField = (page) => page.getByRole('textbox', { name: 'Code' });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** A live connection reloads everything once it is ready, at a moment that a test cannot foresee. */
async function restartWithoutLive(page) {
  await page.routeWebSocket('**/events', () => undefined);
  await page.reload();
}

test('a wrong code is refused by name, and Arabic digits sign in', async ({ open }) => {
  const page = await open();
  await page.getByLabel('Email').fill('staff@example');
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'Enter a valid email address.')).toBeVisible();
  await page.getByLabel('Email').fill(' Staff@Example.com ');
  await button(page, 'Send me a code').click();

  await codeField(page).fill('654321');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Code invalid or expired')).toBeVisible();
  await codeField(page).fill('١٢٣٤٥٦');
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Dashboard')).toHaveAttribute('aria-selected', 'true');
});

test('a 401 returns to sign-in and wipes the cache', async ({ agency, open }) => {
  await agency.project([agency.staff], { name: 'Coffee rebrand' });
  const page = await open(agency.staff, '/projects');
  await expect.poll(() => stored(page)).toContain('Coffee rebrand');

  // An expiry sends no live event, so only a request can find it out.
  await agency.sql(`update sessions set last_used_at = now() - interval '31 days'`);
  await restartWithoutLive(page);
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Coffee rebrand|diwan\.token/);
});

test('a slow call shows a spinner, gives up after 15 s and offers a retry', async ({
  agency,
  open,
}) => {
  await agency.project([], { name: 'Coffee rebrand' });
  const page = await open(agency.manager, '/more');
  await restartWithoutLive(page);
  // The browser times requests itself, beyond a fake clock's reach, so the limit is scaled down.
  await page.evaluate(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      open.call(this, method, url, ...rest);
      if (!url.includes('/projects')) return;
      Object.defineProperty(this, 'timeout', {
        set: (limit) => {
          window.limit = limit;
          window.giveUp = () => set.call(this, 1);
        },
      });
    };
  });
  await page.route(/\/projects\?today/, () => undefined);
  await tab(page, 'Projects').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.limit)).toBe(15_000);

  await expect(async () => {
    await page.evaluate(() => window.giveUp());
    expect(await shown(page, 'The server took too long to answer.').count()).toBe(1);
  }).toPass();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, /Coffee rebrand/)).toBeVisible();
});

test('the next person sees nothing of the last, not even a late answer', async ({
  agency,
  open,
}) => {
  await agency.project([], { name: 'Secret pitch' });
  const page = await open(agency.manager, '/more');
  const late = {};
  await page.route(
    /\/projects\?today/,
    async (route) => {
      const response = await route.fetch();
      late.deliver = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await tab(page, 'Projects').click();
  await expect.poll(() => late.deliver).toBeDefined();

  await tab(page, 'More').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await button(page, 'Client').click();
  await tab(page, 'More').waitFor();
  await late.deliver();

  await tab(page, 'Projects').click();
  await expect(shown(page, 'Projects show here once a manager adds you')).toBeVisible();
  expect(await stored(page)).not.toContain('Secret pitch');
  expect((await agency.manager.get('/me')).status).toBe(401);
});
