import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTriggerProps } from './DateTrigger';

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
  zIndex: 4,
};

/** The browser's own picker, laid unseen over children that show the date the app's way. */
export function DateTrigger({
  label,
  mode = 'date',
  value,
  onPick,
  children,
}: DateTriggerProps): ReactElement {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        style={cover}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => currentTarget.value && onPick(currentTarget.value)}
      />
    </View>
  );
}
