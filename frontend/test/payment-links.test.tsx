import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { agency, openApp } from './harness';

// The real sheet needs Reanimated's native side, so this is the library's own stand-in.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const button = (name) => screen.findByRole('button', { name });

test('a new link opens the Share sheet, goes by SMS, and turns paid', async () => {
  await openApp(agency.manager, '/payment-links/new');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '١٢٫٥');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Logo design');
  fireEvent.changeText(screen.getByLabelText('Customer name'), 'Salem');
  fireEvent.press(await button('Create link'));

  expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
  expect(await button('Send SMS')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '+965 ٥٠٠١٢٣٤٥');
  fireEvent.press(await screen.findByRole('button', { name: 'Send SMS', disabled: false }));
  await screen.findByText('SMS sent to +965 5001 2345');

  const [link] = await agency.manager.list('/payment-links');
  await agency.guest.act(`/demo/payment-links/${link.id}/pay`, { method: 'knet' });
  expect(await screen.findByText('KNET')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of the link')).toBeNull();
});

test("a client's Pay button opens the provider's page", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { url } = await agency.manager.create('/payment-links', {
    amount: '40',
    description: 'Flyers',
    customer_name: 'Fahad',
    project_id: (await agency.project([agency.client])).id,
  });
  await openApp(agency.client, '/payment-links');
  fireEvent.press(await button('Pay'));
  expect(openURL).toHaveBeenCalledWith(url);
});
