import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { agency, device, openApp, restartApp, setNetwork } from './harness';

const tense = Platform.OS === 'ios' ? 'Will' : 'Did';

const stored = () => [...device.database.values()].join();
const replyBox = () => screen.findByLabelText('Write a reply');
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function staffTask(title) {
  const task = await agency.manager.create('/tasks', { title, assignee_ids: [agency.staff.id] });
  return { path: `/tasks/${task.id}`, thread: `/tasks/${task.id}/responses` };
}

test('a thread takes replies both ways, opens links and makes room for the keyboard', async () => {
  const { manager, staff } = agency;
  const { path, thread } = await staffTask('Proofs');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(staff, path);
  await screen.findByText(/No replies yet/);
  await manager.create(thread, { body: 'The guide: www.example.com/sizes.' });
  fireEvent.press(await screen.findByText('www.example.com/sizes'));
  expect(openURL).toHaveBeenCalledWith('https://www.example.com/sizes');

  DeviceEventEmitter.emit(`keyboard${tense}Show`, {
    endCoordinates: { screenY: 500, height: 300 },
  });
  await waitFor(() => expect(screen.queryByText('Close task')).toBeNull());
  expect(screen.getByRole('heading', { name: 'Proofs' })).toBeOnTheScreen();
  fireEvent.changeText(await replyBox(), 'Thanks');
  const send = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(send);
  fireEvent.press(send);
  await waitFor(async () => expect(await replyBox()).toHaveDisplayValue(''));
  DeviceEventEmitter.emit(`keyboard${tense}Hide`, {});

  await press('Close task');
  await screen.findByText(/closed the task/);
  expect(await manager.list(thread)).toMatchObject([
    { kind: 'event' },
    { body: 'Thanks' },
    { author_id: manager.id },
  ]);
});

test('offline after a restart, the thread and the draft are there and the reply waits', async () => {
  const { manager, staff } = agency;
  const { path, thread } = await staffTask('Captions');
  await manager.create(thread, { body: 'Keep them short' });
  await openApp(staff, '/tasks');
  fireEvent.press(await screen.findByText('Captions'));
  fireEvent.changeText(await replyBox(), 'Five words each');
  await waitFor(() => expect(stored()).toContain('Keep them short'));

  setNetwork(false);
  await restartApp('/tasks');
  await screen.findByText('Offline');
  await screen.findByText('Captions');
  await restartApp(path);
  await screen.findByText('Keep them short');
  await screen.findByDisplayValue('Five words each');
  await press('Send');
  await screen.findByText(/this was not sent/);
  expect(await manager.list(thread)).toHaveLength(1);

  setNetwork(true);
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  await press('Send');
  await waitFor(async () => expect(await replyBox()).toHaveDisplayValue(''));
  expect(await manager.list(thread)).toHaveLength(2);
});
