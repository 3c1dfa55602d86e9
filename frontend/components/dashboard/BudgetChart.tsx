import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
// The package's index would bring all its other charts along.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Directed } from '@/components/kit/Directed';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { direction } from '@/device/direction';
import { usePalette } from '@/theme/usePalette';
import { standingOf, type Budget } from './budget-standing';

const PLOT_HEIGHT = 76;
const LABEL_HEIGHT = 18;
const BAR_WIDTH = 16;
const BAR_GAP = 3;
const SHORTEST_BAR = 2;

/** Floats only size the bars. Any amount but zero shows, however large the others are. */
function heightOf(amount: string, largest: number): number {
  const height = (Number(amount) / largest) * PLOT_HEIGHT;
  return height && Math.max(height, SHORTEST_BAR);
}

interface BarsProps {
  budgets: Budget[];
  largest: number;
  width: number;
}

/** The chart library breaks right to left, so it is laid out left to right with its data reversed. */
function Bars({ budgets, largest, width }: BarsProps): ReactElement {
  const palette = usePalette();
  const bars = budgets.flatMap((project) => [
    { value: heightOf(project.budget, largest), frontColor: palette.outline },
    { value: heightOf(project.spent, largest), frontColor: palette[standingOf(project).ink] },
  ]);
  if (direction === 'rtl') bars.reverse();
  const between = width / budgets.length - 2 * BAR_WIDTH - BAR_GAP;
  return (
    <Directed
      to="ltr"
      aria-hidden
      style={{ height: PLOT_HEIGHT, overflow: 'hidden', paddingStart: between / 2 }}
    >
      <BarChart
        data={bars.map((bar, index) => ({ ...bar, spacing: index % 2 ? between : BAR_GAP }))}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        barWidth={BAR_WIDTH}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </Directed>
  );
}

/** A project's share of the chart: its target, its labels and its text alternative. */
function Column({ project, largest }: { project: Budget; largest: number }): ReactElement {
  const { name, budget, spent } = project;
  const { over, share, sentence, open } = standingOf(project);
  const height = Math.max(heightOf(budget, largest), heightOf(spent, largest));
  return (
    <Tap aria-label={sentence} onPress={open} className="flex-1">
      <View className="justify-end" style={{ height: PLOT_HEIGHT + LABEL_HEIGHT }}>
        <Text
          variant={over ? 'captionStrong' : 'caption'}
          color={over ? 'error' : 'onSurfaceVariant'}
          align="center"
          numberOfLines={1}
          className="shrink-0"
        >
          {share ?? (over ? '!' : '–')}
        </Text>
        <View style={{ height }} />
      </View>
      <View className="border-t border-outline-variant px-0.5 pt-0.5">
        <Text variant="caption" color="onSurfaceVariant" align="center" numberOfLines={2}>
          {name}
        </Text>
      </View>
    </Tap>
  );
}

export function BudgetChart({ budgets }: { budgets: Budget[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const largest = Math.max(
    1,
    ...budgets.flatMap(({ budget, spent }) => [budget, spent].map(Number)),
  );
  return (
    <View className="grow justify-center px-2">
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
        <View className="absolute w-full" style={{ top: LABEL_HEIGHT }}>
          {width > 0 && <Bars budgets={budgets} largest={largest} width={width} />}
        </View>
        <View className="flex-row">
          {budgets.map((project) => (
            <Column key={project.project_id} project={project} largest={largest} />
          ))}
        </View>
      </View>
    </View>
  );
}
