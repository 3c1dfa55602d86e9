import type { ReactElement } from 'react';
import { ChipBar, ChoiceChips } from '@/components/kit/Chip';
import type { Selection } from '@/components/kit/OptionList';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { useAssigneePicker } from '@/hooks/tasks/useAssigneePicker';
import type { Sharing } from '@/hooks/tasks/useSharing';
import { t } from '@/locales';

/** Offers only the people who can take the task, and lets a manager bring in someone else. */
export function AssigneePicker({
  sharing,
  ...selection
}: Selection & { sharing: Sharing }): ReactElement {
  const { mayWiden, widened, setWidened, ...picker } = useAssigneePicker(sharing, selection);
  const scopes = [
    { value: false, label: t('tasks.join.members') },
    { value: true, label: t('tasks.join.others') },
  ];
  return (
    <>
      {mayWiden && (
        <ChipBar>
          <ChoiceChips choices={scopes} value={widened} onChange={setWidened} />
        </ChipBar>
      )}
      <PeoplePicker {...picker} />
    </>
  );
}
