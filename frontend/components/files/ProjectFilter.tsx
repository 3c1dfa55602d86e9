import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/kit/Chip';
import type { Option } from '@/components/kit/OptionList';
import { Sheet } from '@/components/kit/Sheet';
import { ProjectPicker } from '@/components/pickers/ProjectPicker';
import { t } from '@/locales';

interface ProjectFilterProps {
  project: Option | undefined;
  onChange: (project: Option | undefined) => void;
}

export function ProjectFilter({ project, onChange }: ProjectFilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (project) {
    return (
      <Chip
        tone="secondary"
        label={project.name}
        endIcon={X}
        hint={t('common.clear', { name: project.name })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip label={t('files.allProjects')} endIcon={ChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet tall title={t('common.project')} onClose={() => setOpen(false)}>
          <ProjectPicker
            chosenIds={[]}
            onToggle={(chosen) => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
