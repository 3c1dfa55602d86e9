import { expect } from './fixtures';

export const dashboard = (page) => page.getByTestId('dashboard');

export const count = (page, label, value) =>
  dashboard(page).getByRole('button', { name: `${label}: ${value}`, exact: true });

export const circle = (page, title) =>
  dashboard(page).getByRole('checkbox', { name: `Close ${title}`, exact: true });

export const row = (page, title) => dashboard(page).getByRole('button', { name: title });

export const expectGroups = (page, groups) =>
  expect(dashboard(page).getByRole('heading', { name: /\d$/ })).toHaveText(
    Object.entries(groups).map(([title, total]) => `${title}${total}`),
  );

export const LONG_AGO = '2020-01-01';

export const assign = (creator, assignee, title, fields = {}) =>
  creator.create('/tasks', { title, assignee_ids: [assignee.id], ...fields });

/** Starts the app again with the device's clock running from this time in Kuwait. */
export async function setClock(page, time) {
  await page.clock.install({ time: new Date(`${time}+03:00`) });
  await page.reload();
}

/** Keeps matching requests waiting until the answered function is called. */
export async function holdBack(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}
