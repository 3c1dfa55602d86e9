import type { ColorRole } from '@/theme/palette';

/** A tinted ground with the text colour that reads on it. */
export const tones = {
  neutral: { ground: 'bg-surface-container-highest', ink: 'onSurfaceVariant' },
  primary: { ground: 'bg-primary-container', ink: 'onPrimaryContainer' },
  secondary: { ground: 'bg-secondary-container', ink: 'onSecondaryContainer' },
  tertiary: { ground: 'bg-tertiary-container', ink: 'onTertiaryContainer' },
  warning: { ground: 'bg-warning-container', ink: 'onWarningContainer' },
  error: { ground: 'bg-error-container', ink: 'onErrorContainer' },
} satisfies Record<string, { ground: string; ink: ColorRole }>;

export type Tone = keyof typeof tones;
