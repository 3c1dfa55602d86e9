import type { Account } from '@diwan/contract/account';
import type { Dashboard } from '@diwan/contract/dashboard';
import { router } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { PromptProps } from '@/components/kit/Prompt';
import { t } from '@/locales';

/** What someone with no open task is told. */
export function idlePrompt(
  { can }: Account,
  counts: Dashboard['counts'] | undefined,
  addTask: () => void,
): PromptProps {
  const add = can.create_task && { label: t('dashboard.empty.add'), onPress: addTask };
  const icon = CircleCheckBig;
  if (counts?.awaiting_approval) return { icon, message: t('dashboard.empty.noTasks') };
  if (!add) {
    const action = {
      label: t('dashboard.empty.projects'),
      onPress: () => router.navigate('/projects'),
    };
    return { icon, message: t('dashboard.empty.client'), action };
  }
  return counts?.active_projects
    ? { icon, message: t('dashboard.empty.clear'), action: add }
    : { icon: ListPlus, message: t('dashboard.empty.newcomer'), action: add };
}
