import { screen } from '@testing-library/react-native';
import { afterPaint } from '@/device/paint';
import { dismissToast, toast, useToastShown } from '@/stores/toasts';
import { agency, openApp } from './harness';

test('a toast that is dismissed before its frame never shows', async () => {
  await openApp(agency.staff, '/more');
  toast('Saved');
  dismissToast();
  await new Promise(afterPaint);
  expect(useToastShown.getState()).toBe(false);

  toast('Sent');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  dismissToast();
});
