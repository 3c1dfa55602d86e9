import { expect, shown, test } from './fixtures';

test('the API reference and the app work under the content security policy', async ({
  agency,
  open,
}) => {
  const page = await open(agency.admin);
  const blocked = [];
  await page.exposeFunction('noteBlocked', (what) => blocked.push(what));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      window.noteBlocked(`${effectiveDirective} ${blockedURI}`),
    ),
  );

  await page.goto(`${agency.url}/docs`);
  await expect(page.getByText('Check that the server and its database answer')).toBeVisible();
  const answer = await page.goto(`${agency.url}/app/users`);
  await expect(shown(page, 'staff@example.com')).toBeVisible();
  await agency.hire('staff', 'Arrives Live');
  await expect(shown(page, 'Arrives Live')).toBeVisible();
  // zod asks once whether it may compile its checks, and does without.
  expect(blocked.filter((what) => what !== 'script-src eval')).toEqual([]);

  await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'ran = true' }));
  });
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
  expect(answer.headers()).toMatchObject({
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
});
