import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { t } from '@/locales';
import { Chip } from './Chip';
import type { Option, Selection } from './OptionList';
import { Sheet } from './Sheet';

interface FilterChipProps {
  label: string;
  /** The sheet's title, where it differs from the label. */
  title?: string;
  applied: boolean;
  /** The chosen value, once its name has loaded. */
  name: string | undefined;
  onChange: (option: Option | undefined) => void;
  tall?: boolean;
  children: (selection: Selection) => ReactNode;
}

/** Opens a sheet of options; once one is applied, it names that option and a tap clears it. */
export function FilterChip(props: FilterChipProps): ReactElement {
  const { label, title = label, applied, name = label, onChange, tall, children } = props;
  const [open, setOpen] = useState(false);
  if (applied) {
    return (
      <Chip
        tone="secondary"
        label={name}
        endIcon={X}
        hint={t('common.clear', { name })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  function onToggle(option: Option): void {
    setOpen(false);
    onChange(option);
  }
  return (
    <>
      <Chip label={label} endIcon={ChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall={tall} title={title} onClose={() => setOpen(false)}>
          {children({ chosenIds: [], onToggle })}
        </Sheet>
      )}
    </>
  );
}
