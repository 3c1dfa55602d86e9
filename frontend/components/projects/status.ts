import { projectStatuses, type ProjectStatus } from '@diwan/contract/projects';
import type { Choice } from '@/components/kit/Chip';
import type { Tone } from '@/components/kit/tones';
import { t } from '@/locales';

export const statusLabel = (status: ProjectStatus): string => t(`projects.statuses.${status}`);

export const statusChoices = (): Choice<ProjectStatus>[] =>
  projectStatuses.map((value) => ({ value, label: statusLabel(value) }));

export const statusTones: Record<ProjectStatus, Tone> = {
  active: 'secondary',
  planned: 'tertiary',
  on_hold: 'tertiary',
  completed: 'neutral',
  cancelled: 'neutral',
};
