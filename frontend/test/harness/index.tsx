import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { serverUrl } from '@/device/server-address';
import { useConnection } from '@/stores/connection';
import { storeSession, useSession } from '@/stores/session';
import { signInAccounts } from '../../../backend/test/people';
import { device, setNetwork } from './device';

export { device, setNetwork };

/** This file's server, with `admin`, `manager`, `staff`, `client`, `hire` and `project`. */
export const agency = {};

const routes = getMockContext(join(__dirname, '../../app'));
let running;

configure({ asyncUtilTimeout: 30_000 });

function quit() {
  running?.unmount();
  running = undefined;
  useSession.setState(useSession.getInitialState(), true);
  useConnection.setState(useConnection.getInitialState(), true);
  onlineManager.setOnline(true);
}

/** Starts the app again with only what the phone has kept. */
export async function restartApp(path = '/') {
  quit();
  running = render(<ExpoRoot context={routes} location={path} />);
  await waitFor(() => expect(screen.getAllByText(/./).length).toBeGreaterThan(0));
}

/** Starts the app at `path`, signed in as `person`, or signed out without one. */
export async function openApp(person, path = '/', { locale = 'en', theme = 'light' } = {}) {
  await AsyncStorage.multiSet([
    ['diwan.direction', locale === 'ar' ? 'rtl' : 'ltr'],
    ['diwan.preferences', JSON.stringify({ locale, theme, chosen: {} })],
  ]);
  if (person) {
    await storeSession({ token: person.token, user: await person.edit('/me', { locale, theme }) });
  }
  await restartApp(path);
}

beforeAll(async () => {
  Object.assign(agency, await signInAccounts(serverUrl));
});

beforeEach(() => {
  // Real answers and live events arrive whenever they do, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  quit();
  setNetwork(true);
  device.keychain.clear();
  device.database.clear();
  await AsyncStorage.clear();
});
