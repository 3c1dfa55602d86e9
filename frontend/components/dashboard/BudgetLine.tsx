import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { standingOf, type Budget } from './budget-standing';

/** Stands in for a column of the chart at text sizes that leave no room for five. */
export function BudgetLine({ project }: { project: Budget }): ReactElement {
  const { percent, ink, share, sentence, open } = standingOf(project);
  return (
    <Tap aria-label={sentence} onPress={open} className="px-4 pb-2">
      <View className="flex-row gap-2">
        <Text variant="note" numberOfLines={1} className="flex-1">
          {project.name}
        </Text>
        <Text variant="noteStrong" color={ink}>
          {share}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={project.name} percent={percent} color={ink} />
      </View>
    </Tap>
  );
}
