import { fireEvent, screen } from '@testing-library/react-native';
import { spend } from '../../backend/test/expenses';
import { agency, openApp } from './harness';

test('a manager approves from the row, and undoes it', async () => {
  const { manager, staff } = agency;
  const project = await agency.project([staff], { budget: '55' });
  const path = `/expenses/${(await spend(staff, { project_id: project.id })).id}`;
  await openApp(manager, '/inbox');
  expect(await screen.findByText('Over budget by 95.000')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Approve: KWD 150.000 · Printing' }));
  await screen.findByText('Nothing is waiting for your approval.');
  await screen.findByText('Expense approved');
  expect(await staff.read(path)).toMatchObject({ status: 'approved', decided_by: manager.id });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await screen.findByText('The expense is pending again');
  expect(screen.getByText('Over budget by 95.000')).toBeOnTheScreen();
  expect((await staff.read(path)).status).toBe('pending');
});
