import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { organize } from '../../backend/test/meetings';
import { agency, openApp } from './harness';

const button = (name) => screen.findByRole('button', { name });

test('an organizer adds an item, approves it and sends the minutes', async () => {
  const { manager, staff } = agency;
  const { id } = await organize(manager, [staff]);
  await openApp(manager, `/meetings/${id}`);
  fireEvent.press(await button('Add item'));
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Book the studio');
  fireEvent.press(await button('Save'));

  const approve = await button('Approve');
  expect(await button('Finalize & send minutes')).toBeDisabled();
  fireEvent.press(approve);
  await waitFor(async () => expect(await button('Finalize & send minutes')).toBeEnabled());
  fireEvent.press(await button('Finalize & send minutes'));
  fireEvent.press(await button('Send'));
  await button('View minutes');
  expect(await staff.read(`/meetings/${id}`)).toMatchObject({
    status: 'sent',
    items: [{ text: 'Book the studio', status: 'approved' }],
  });
});

test('the form organizes a meeting with pasted guests', async () => {
  await openApp(agency.staff, '/meetings/new');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Site visit');
  fireEvent.changeText(screen.getByLabelText('Guest email addresses'), 'Huda <Huda@example.org>');
  fireEvent.press(await button('Save'));
  expect(await screen.findByText('huda@example.org')).toBeOnTheScreen();
});
