import type { Project } from '@diwan/contract/projects';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Text } from '@/components/kit/Text';
import { t } from '@/locales';
import { dinars, dotted, figure } from '@/locales/format';
import { spendingOf } from './spending';
import { StatusControl } from './StatusControl';

interface AmountProps {
  label: string;
  value: string;
  over?: boolean;
  large?: boolean;
}

function Amount({ label, value, over, large }: AmountProps): ReactElement {
  const color = over ? 'error' : 'onPrimaryContainer';
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="max-w-full">
      <Text variant="note" color={color}>
        {label}
      </Text>
      <Text variant={large ? 'display' : 'title'} color={color}>
        {value}
      </Text>
    </View>
  );
}

const headLine = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** A client's copy of a project has no money, so their card holds the name and the status alone. */
export function BudgetCard({ project }: { project: Project }): ReactElement {
  const { name, budget, spent, remaining, pending } = project;
  if (!budget || !spent || !remaining || !pending) {
    return (
      <Card kind="accent" className={`${headLine} gap-y-2 px-5 py-4`}>
        <Text variant="figure" color="onPrimaryContainer" className="max-w-full">
          {name}
        </Text>
        <StatusControl project={project} />
      </Card>
    );
  }
  const { over, percentage, bar } = spendingOf(budget, spent);
  return (
    // Red would glare on the accent colour.
    <Card kind={over ? 'plain' : 'accent'} className="gap-3 px-5 py-4">
      <View className={headLine}>
        <Amount
          large
          over={over}
          label={dotted(t('projects.remaining'), over && bar.label)}
          value={dinars(remaining)}
        />
        <StatusControl project={project} />
      </View>
      <ProgressBar {...bar} />
      <View className="flex-row flex-wrap gap-x-8 gap-y-2">
        <Amount label={t('projects.budget')} value={figure(budget)} />
        <Amount label={dotted(t('projects.spent'), percentage)} value={figure(spent)} over={over} />
        <Amount label={t('projects.pending')} value={figure(pending)} />
      </View>
    </Card>
  );
}
