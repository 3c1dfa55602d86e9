import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Appearance, I18nManager } from 'react-native';
import { agency, openApp, restartApp } from './harness';

// A real reload never returns.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(() => new Promise(() => undefined)),
}));

jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => jest.clearAllMocks());

/** Starts the direction module afresh, as a phone does with the direction that was last forced. */
function directionAfterReload(isRTL) {
  const phone = { I18nManager: { ...I18nManager, isRTL } };
  let restarted;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => phone);
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo', () => ({ reloadAppAsync }));
    restarted = jest.requireActual('@/device/direction');
  });
  return restarted;
}

test('acceptance 11: Arabic forces right-to-left with one reload, and lasts with dark mode', async () => {
  const schemes = jest.spyOn(Appearance, 'setColorScheme');
  await openApp(agency.staff, '/settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(schemes).toHaveBeenLastCalledWith('dark'));
  expect(reloadAppAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('radio', { name: 'العربية' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(true);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);

  // This phone ignores the forced direction, which must not make the app reload for ever.
  await restartApp('/settings');
  expect(await screen.findByRole('radio', { name: 'داكن' })).toBeChecked();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  await waitFor(async () =>
    expect(await agency.staff.read('/me')).toMatchObject({ locale: 'ar', theme: 'dark' }),
  );
});

test('Arabic, English, Arabic take one reload each', async () => {
  reloadAppAsync.mockResolvedValue();
  let app = directionAfterReload(false);
  for (const wanted of ['rtl', 'ltr', 'rtl']) {
    reloadAppAsync.mockClear();
    await app.applyDirection(wanted);
    app = directionAfterReload(I18nManager.forceRTL.mock.lastCall[0]);
    await app.applyDirection(wanted);
    expect([app.direction, reloadAppAsync.mock.calls.length]).toEqual([wanted, 1]);
  }
});
