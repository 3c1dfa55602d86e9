import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { spend } from '../../backend/test/expenses';
import { Row } from '@/components/kit/Row';
import { palettes } from '@/theme/palette';
import { agency, device, openApp, restartApp, setNetwork } from './harness';

// The real row, watched.
jest.mock('@/components/kit/Row', () => ({
  Row: jest.fn(jest.requireActual('@/components/kit/Row').Row),
}));

async function personWith(...titles) {
  const person = await agency.hire('staff');
  for (const title of titles) {
    await person.create('/tasks', { title, assignee_ids: [person.id], due_date: '2020-01-01' });
  }
  return person;
}

const statuses = async (person) => (await person.list('/tasks')).map(({ status }) => status);

test('a task closes in one tap without drawing the other rows, and Undo brings it back', async () => {
  const person = await personWith('Proofs', 'Captions', 'Invoice');
  await openApp(person);
  const circle = await screen.findByLabelText('Close Proofs');
  Row.mockClear();

  fireEvent.press(circle);
  await screen.findByLabelText('Overdue: 2');
  await waitFor(async () => expect(await statuses(person)).toContain('closed'));
  expect(screen.queryByText('Proofs')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await screen.findByText('Proofs');
  await waitFor(async () => expect(await statuses(person)).not.toContain('closed'));
  expect(new Set(Row.mock.calls.map(([{ title }]) => title))).toEqual(new Set(['Proofs']));
});

test('a long press moves a task, and the add button makes one', async () => {
  const person = await personWith('Proofs');
  await openApp(person);
  fireEvent(await screen.findByText('Proofs'), 'longPress');
  fireEvent.press(await screen.findByText('Next week'));
  await screen.findByText('Next 7 days');
  expect(screen.getByLabelText('Overdue: 0')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('New task'));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Call the printer');
  fireEvent.press(screen.getByRole('button', { name: 'Add task' }));
  await screen.findByLabelText('Close Call the printer');
  expect(await person.list('/tasks?mine=true')).toHaveLength(2);
});

test('it opens offline from what the phone kept, and closes a task only once online', async () => {
  const person = await personWith('Proofs');
  await openApp(person);
  await waitFor(() => expect([...device.database.values()].join()).toContain('Proofs'));
  setNetwork(false);
  await restartApp();

  await screen.findByText('Offline');
  fireEvent.press(await screen.findByLabelText('Close Proofs'));
  await screen.findByText(/^You are offline, so this was not sent/);
  expect(screen.getByLabelText('My open tasks: 1')).toBeOnTheScreen();

  setNetwork(true);
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
  fireEvent.press(screen.getByLabelText('Close Proofs'));
  await waitFor(async () => expect(await statuses(person)).toEqual(['closed']));
});

test('a pull reloads it', async () => {
  const person = await personWith('Proofs');
  await openApp(person);
  await screen.findByText('Proofs');
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  act(() => control().onRefresh());
  expect(control().refreshing).toBe(true);
  await waitFor(() => expect(control().refreshing).toBe(false));
});

test('the chart draws spending above the budget taller and in red, and says so in words', async () => {
  const { manager } = agency;
  const { id: project_id } = await agency.project([], { budget: '100' });
  await manager.act(`/expenses/${(await spend(manager, { project_id })).id}/approve`, {});
  await openApp(manager);
  const column = await screen.findByLabelText(
    'Campaign: spent KWD 150.000 of KWD 100.000, 150%, over budget',
  );

  fireEvent(column, 'layout', { nativeEvent: { layout: { width: 350 } } });
  const [budget, spent] = await waitFor(() => screen.UNSAFE_getByType(BarChart).props.data);
  expect(spent.value / budget.value).toBeCloseTo(1.5);
  expect(spent.frontColor).toBe(palettes.light.error);
});
