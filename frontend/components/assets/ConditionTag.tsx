import type { Condition } from '@diwan/contract/assets';
import type { ReactElement } from 'react';
import { Tag } from '@/components/kit/Chip';
import type { Tone } from '@/components/kit/tones';
import { t } from '@/locales';

const tones: Record<Condition, Tone> = {
  new: 'primary',
  good: 'secondary',
  fair: 'tertiary',
  broken: 'warning',
  disposed: 'neutral',
};

export function ConditionTag({ condition }: { condition: Condition }): ReactElement {
  return <Tag tone={tones[condition]} label={t(`assets.conditions.${condition}`)} />;
}
