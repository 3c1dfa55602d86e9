import { fireEvent, screen } from '@testing-library/react-native';
import { agency, openApp } from './harness';

test('a project opens from its card, and loads a tab only when it is shown', async () => {
  const { manager, staff } = agency;
  const project = await agency.project([staff], { name: 'Mall opening' });
  await manager.create('/tasks', {
    title: 'Hang the banners',
    project_id: project.id,
    assignee_ids: [manager.id],
  });
  await openApp(staff, '/projects');
  fireEvent.press(await screen.findByText('Mall opening'));
  expect(await screen.findByLabelText('Remaining: KWD 1,000.000')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Overdue', includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Open tasks: 1' }));
  expect(await screen.findByText('Hang the banners')).toBeOnTheScreen();
});
