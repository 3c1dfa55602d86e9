import type { Project } from '@diwan/contract/projects';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Avatar, Avatars, displayName } from '@/components/kit/Avatars';
import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { FigureRow } from '@/components/kit/Figures';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import { useRoom } from '@/components/kit/useRoom';
import { t } from '@/locales';
import { shortDate } from '@/locales/format';
import { BudgetCard } from './BudgetCard';

export type TaskShelf = keyof Project['task_counts'];

/** The header may cut a longer name short, and a card with money has no room for it. */
const HEADER_FITS = 20;

function period({ start_date, end_date }: Project): string | undefined {
  const [start, end] = [start_date && shortDate(start_date), end_date && shortDate(end_date)];
  if (start && end) return `${start} – ${end}`;
  if (start) return t('projects.from', { date: start });
  return end ? t('projects.until', { date: end }) : undefined;
}

/** Initials that open the full names. */
function People({ title, people }: { title: string; people: Project['members'] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap onPress={() => setOpen(true)} className="-my-2 min-w-11 items-end justify-center">
        <Avatars people={people} />
      </Tap>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {people.map((person) => (
            <Row
              key={person.id}
              leading={<Avatar name={person.name} />}
              title={displayName(person)}
              note={person.role && t(`common.roles.${person.role}`)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

interface OverviewProps {
  project: Project;
  onTasks: (shelf: TaskShelf) => void;
}

export function Overview({ project, onTasks }: OverviewProps): ReactElement {
  const { name, members, task_counts } = project;
  const { tight } = useRoom();
  const clients = members.filter(({ role }) => role === 'client');
  const others = members.filter(({ role }) => role !== 'client');
  // A client is not told who has which role.
  const othersTitle = t(others.some(({ role }) => role) ? 'projects.team' : 'projects.people');
  const figure = (shelf: TaskShelf): { value: number; onPress: () => void } => ({
    value: task_counts[shelf],
    onPress: () => onTasks(shelf),
  });
  return (
    <ScrollView contentContainerClassName="py-2">
      <BudgetCard project={project} />
      <Card className="px-2 py-2">
        <FigureRow
          figures={[
            { ...figure('open'), label: t('projects.openTasks') },
            {
              ...figure('overdue'),
              label: t('projects.shelves.overdue'),
              color: task_counts.overdue > 0 ? 'error' : undefined,
            },
            { ...figure('closed'), label: t('projects.shelves.closed'), color: 'primary' },
          ]}
        />
      </Card>
      <Facts
        facts={[
          [t('projects.name'), project.budget && (tight || name.length > HEADER_FITS) && name],
          [t('projects.dates'), period(project)],
          [othersTitle, others.length > 0 && <People title={othersTitle} people={others} />],
          [t('projects.clients'), clients.map(displayName)],
        ]}
      />
    </ScrollView>
  );
}
