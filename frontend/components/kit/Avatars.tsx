import type { Person } from '@diwan/contract/mentions';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/locales';
import { listed } from '@/locales/format';
import { Text } from './Text';

const SHOWN = 3;

export const displayName = ({ name, deactivated }: Person): string =>
  deactivated ? t('common.deactivated', { name }) : name;

/** The Arabic article is skipped, and the two letters are kept from joining into a word. */
const initials = (name: string): string =>
  name
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word.replace(/^ال(?=..)/, '')][0]?.toUpperCase())
    .join('\u200c');

function Bubble({
  text,
  size,
  className,
}: {
  text: string;
  size: number;
  className?: string;
}): ReactElement {
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full bg-tertiary-container', className)}
      style={{ width: size, height: size }}
    >
      <Text
        variant={size < 32 ? 'captionStrong' : 'noteStrong'}
        color="onTertiaryContainer"
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return <Bubble text={initials(name)} size={size} />;
}

export function Avatars({
  people,
  size = 28,
}: {
  people: Person[];
  size?: number;
}): ReactElement | null {
  if (people.length === 0) return null;
  const shown = people.length > SHOWN + 1 ? people.slice(0, SHOWN) : people;
  const texts = shown.map(({ name }) => initials(name));
  if (shown.length < people.length) texts.push(`+${people.length - shown.length}`);
  return (
    <View accessible role="img" aria-label={listed(people.map(displayName))} className="flex-row">
      {texts.map((text, index) => (
        <Bubble
          key={index}
          text={text}
          size={size}
          className={clsx('border border-surface-container-low', index > 0 && '-ms-1')}
        />
      ))}
    </View>
  );
}
