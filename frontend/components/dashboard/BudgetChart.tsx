import type { Dashboard } from '@diwan/contract/dashboard';
import { budgetUse } from '@diwan/contract/money';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
// The package's index would bring all its other charts along.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Directed } from '@/components/kit/Directed';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { direction } from '@/device/direction';
import { t } from '@/locales';
import { dinars, listed } from '@/locales/format';
import { usePalette } from '@/theme/usePalette';

type Budgets = Dashboard['budgets'];
type Budget = Budgets[number];

const PLOT_HEIGHT = 76;
const LABEL_HEIGHT = 18;
const BAR_WIDTH = 16;
const BAR_GAP = 3;
const inks = { fine: 'primary', near: 'warning', over: 'error' } as const;

// Floats only size the bars; every figure that is read out is exact.
const tallerOf = ({ budget, spent }: Budget): number => Math.max(Number(budget), Number(spent));

interface BarsProps {
  budgets: Budgets;
  largest: number;
  width: number;
}

/** The chart library breaks right to left, so it is laid out left to right with its data reversed. */
function Bars({ budgets, largest, width }: BarsProps): ReactElement {
  const palette = usePalette();
  const bars = budgets.flatMap(({ budget, spent }) => [
    { value: Number(budget), frontColor: palette.outline },
    { value: Number(spent), frontColor: palette[inks[budgetUse(budget, spent).level]] },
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
        maxValue={largest}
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
  const { project_id, name, budget, spent } = project;
  const { percent, level } = budgetUse(budget, spent);
  const over = level === 'over';
  const share = percent === null ? undefined : `${percent}%`;
  const height = (tallerOf(project) / largest) * PLOT_HEIGHT;
  return (
    <Tap
      aria-label={listed([
        t('dashboard.budgets.bar', { name, spent: dinars(spent), budget: dinars(budget) }),
        share,
        over && t('dashboard.budgets.over'),
      ])}
      onPress={() => router.push(`/projects/${project_id}`)}
      className="flex-1"
    >
      <View className="justify-end" style={{ height: PLOT_HEIGHT + LABEL_HEIGHT }}>
        <Text
          variant={over ? 'captionStrong' : 'caption'}
          color={over ? 'error' : 'onSurfaceVariant'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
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

export function BudgetChart({ budgets }: { budgets: Budgets }): ReactElement {
  const [width, setWidth] = useState(0);
  const largest = Math.max(1, ...budgets.map(tallerOf));
  return (
    <View className="grow justify-center px-2 pb-1.5">
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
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
