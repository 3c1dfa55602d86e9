import { meetingRoutes, minutesFilename, type Meeting } from '@diwan/contract/meetings';
import type { Tone } from '@/components/kit/tones';
import { useFinalize } from '@/data/meetings';
import type { Previewed } from '@/hooks/files/useFileScreen';
import { t } from '@/locales';
import { listed } from '@/locales/format';
import { ask } from '@/stores/questions';
import { toast } from '@/stores/toasts';

interface Sending {
  send: () => void;
  busy: boolean;
  disabled: boolean;
  /** Why the minutes cannot be sent yet. */
  obstacle?: string;
}

export function useSending({ id, status, items, can }: Meeting): Sending {
  const finalize = useFinalize();
  // Counted here because a decision shows in the items before the server answers.
  const count = items.filter((item) => item.status === 'pending').length;

  async function confirmAndSend(): Promise<void> {
    // Sending again reaches only those who missed it, and locks nothing more.
    const agreed =
      status === 'sent' ||
      (await ask({
        title: t('meetings.finalizeTitle'),
        message: t('meetings.finalizeMessage'),
        confirmLabel: t('meetings.send'),
      }));
    if (agreed) finalize.mutate(id, { onSuccess: () => toast(t('meetings.onTheirWay')) });
  }

  return {
    send: () => void confirmAndSend(),
    busy: finalize.isPending,
    disabled: count > 0 || !can.finalize,
    obstacle: count > 0 ? t('meetings.decideFirst', { count }) : undefined,
  };
}

const unsentTones = [
  ['refused', 'error'],
  ['waiting', 'warning'],
  ['failed', 'error'],
  ['withheld', 'neutral'],
] as const;

/** One sentence for each reason why someone does not have the minutes. */
export const unsentNotes = ({ unsent = [] }: Meeting): { message: string; tone: Tone }[] =>
  unsentTones.flatMap(([reason, tone]) => {
    const names = unsent.filter(({ delivery }) => delivery === reason).map(({ name }) => name);
    if (names.length === 0) return [];
    return { tone, message: t(`meetings.unsent.${reason}`, { names: listed(names) }) };
  });

export const minutesFile = (meeting: Meeting): Previewed => ({
  path: meetingRoutes.minutes.path.replace(':id', meeting.id),
  name: minutesFilename(meeting),
  mime: 'application/pdf',
});
