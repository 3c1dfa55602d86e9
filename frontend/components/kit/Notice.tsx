import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useToastCleared } from './useToastCleared';

interface NoticeProps {
  /** Without one, nothing shows. */
  message: string | undefined | false;
  tone?: Tone;
  action?: Action;
}

export function Notice({ message, tone = 'secondary', action }: NoticeProps): ReactElement | null {
  useAnnouncement(tone === 'error' && message);
  if (!message) return null;
  const { ground, ink } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx('flex-row items-center rounded-control', ground)}
    >
      <Text variant="note" color={ink} className="flex-1 px-3 py-2">
        {message}
      </Text>
      {action && <Button kind="text" color={ink} {...action} />}
    </View>
  );
}

/** Why what the person just tried has failed. */
export function Failure({ message }: { message: string | undefined }): ReactElement {
  useToastCleared(message);
  return <Notice tone="error" message={message} />;
}
