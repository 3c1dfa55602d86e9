import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pushChannel } from '@/data/push';
import { http } from '@/data/http';
import { agency, openApp, restartApp, setNetwork } from './harness';
import { centre, resetCentre, tap } from './notification-centre';

beforeEach(resetCentre);
afterEach(() => jest.restoreAllMocks());

const assign = (person, title) =>
  agency.manager.create('/tasks', { title, assignee_ids: [person.id] });

const shownBodies = () => centre.shown.map(({ content }) => content.body.split(': ')[1]);

async function openFeed() {
  const person = await agency.hire('staff');
  await openApp(person, '/alerts');
  await screen.findByText(/^No alerts yet/);
  return person;
}

async function notificationOf(person, title) {
  await assign(person, title);
  await waitFor(() => expect(shownBodies()).toContain(title));
  return centre.shown.at(-1);
}

const expectUnread = (person, unread) =>
  waitFor(async () => expect(await person.read('/notifications')).toMatchObject({ unread }));

test('acceptance 3: a new task raises a notification, whose tap opens the task', async () => {
  const person = await openFeed();
  const shown = await notificationOf(person, 'Send proofs');
  expect(shown.content).toMatchObject({
    title: 'New task',
    body: `${agency.manager.name} assigned you: Send proofs`,
  });
  expect(shown.trigger).toEqual(Platform.select({ android: { channelId: 'alerts' }, ios: null }));
  expect(centre.channels).toEqual(Platform.select({ android: ['alerts'], ios: [] }));

  tap(shown);
  expect(await screen.findByRole('heading', { name: 'Send proofs' })).toBeOnTheScreen();
  await expectUnread(person, 0);
});

test('a tap that starts the app opens the task, and only that once', async () => {
  const person = await openFeed();
  centre.lastTap = { notification: { request: await notificationOf(person, 'Book studio') } };
  await restartApp();
  expect(await screen.findByRole('heading', { name: 'Book studio' })).toBeOnTheScreen();
  await expectUnread(person, 0);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('More')).toBeOnTheScreen();
  expect(centre.lastTap).toBeNull();
});

test('what was missed offline is raised on return, and nothing twice', async () => {
  const person = await openFeed();
  await notificationOf(person, 'First');
  setNetwork(false);
  await assign(person, 'Second');
  setNetwork(true);
  await waitFor(() => expect(shownBodies()).toContain('Second'));
  await notificationOf(person, 'Third');
  expect(shownBodies()).toEqual(['First', 'Second', 'Third']);
});

test('with permission denied, the feed and its badge still fill', async () => {
  centre.allows = false;
  await assign(await openFeed(), 'Print flyers');
  expect(await screen.findByText(/assigned you: Print flyers/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Alerts, 1 unread')).toBeOnTheScreen();
  expect(centre).toMatchObject({ asked: 1, shown: [] });
});

test('signing out clears the notifications, and a leftover opens nothing for the next person', async () => {
  const leftover = await notificationOf(await openFeed(), 'Private matter');
  await restartApp('/settings');
  expect(shownBodies()).toEqual(['Private matter']);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Send me a code');
  await waitFor(() => expect(centre.shown).toEqual([]));

  tap(leftover);
  await openFeed();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a channel’s token is registered as this person’s device', async () => {
  jest.spyOn(pushChannel, 'register').mockResolvedValue('vendor-token');
  const requests = jest.spyOn(http, 'request');
  const person = await openFeed();
  const sent = () => requests.mock.calls.findIndex(([{ url }]) => url === '/devices');
  await waitFor(() => expect(sent()).not.toBe(-1));
  expect((await requests.mock.results[sent()].value).data).toMatchObject({
    user_id: person.id,
    push_token: 'vendor-token',
    platform: Platform.OS,
  });
});
