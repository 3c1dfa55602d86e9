import type { Project } from '@diwan/contract/projects';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { OptionRow } from '@/components/kit/OptionList';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useStatusChange } from '@/hooks/projects/useProjectDetail';
import { t } from '@/locales';
import { statusChoices, statusLabel } from './status';

/** The status on the overview's card, which a manager changes in place. */
export function StatusControl({ project }: { project: Project }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const changeTo = useStatusChange(project);
  const status = statusLabel(project.status);
  const face = (
    <View className="min-h-[30px] flex-row items-center gap-1.5 rounded-control border border-on-primary-container px-3">
      <Text variant="note" color="onPrimaryContainer">
        {status}
      </Text>
      {project.can.edit && <Icon icon={ChevronDown} size={14} color="onPrimaryContainer" />}
    </View>
  );
  if (!project.can.edit) return face;
  return (
    <>
      <Tap
        aria-label={t('projects.changeStatus', { status })}
        onPress={() => setChoosing(true)}
        className="justify-center"
      >
        {face}
      </Tap>
      {choosing && (
        <Sheet title={t('projects.status')} onClose={() => setChoosing(false)}>
          {statusChoices().map(({ value, label }) => (
            <OptionRow
              key={value}
              option={{ id: value, name: label }}
              chosenIds={[project.status]}
              onToggle={() => {
                setChoosing(false);
                changeTo(value);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
