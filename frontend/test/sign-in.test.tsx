import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Caller } from '../../backend/test/caller';
import { agency, device, openApp, restartApp, setNetwork } from './harness';

test('a code signs in, and the token is kept in the secure store alone', async () => {
  await openApp();
  fireEvent.changeText(await screen.findByLabelText('Email'), 'staff@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('More');

  const token = device.keychain.get('diwan.token');
  const account = await new Caller(agency.url, { token }).read('/me');
  expect(account.email).toBe('staff@example.com');
  expect([...device.database.values()].join()).not.toContain(token);
});

test('what was loaded is there after a restart with no network', async () => {
  await agency.hire('staff', 'Mariam Ali');
  await openApp(agency.admin, '/users');
  await screen.findByText('Mariam Ali');
  await waitFor(() => expect([...device.database.values()].join()).toContain('Mariam Ali'));

  setNetwork(false);
  await agency.hire('staff', 'Hamad Omar');
  await restartApp('/users');
  expect(await screen.findByText('Mariam Ali')).toBeOnTheScreen();
  expect(screen.queryByText('Hamad Omar')).toBeNull();

  setNetwork(true);
  expect(await screen.findByText('Hamad Omar')).toBeOnTheScreen();
});
