import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';
import { useToastShown } from '@/stores/toasts';
import type { Action } from './Button';

// Paper cross-fades whenever this function is a new one.
const plus = ({ color }: { color: string }): ReactElement => (
  <Plus aria-hidden color={color} size={24} />
);

/** Floats at the end corner of its screen, and lifts while a toast shows. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const bottom = useToastShown() ? 132 : 16;
  return (
    <FAB
      icon={plus}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={{ position: 'absolute', end: 16, bottom, borderRadius: 16 }}
    />
  );
}
