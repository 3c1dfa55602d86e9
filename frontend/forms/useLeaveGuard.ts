import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { t } from '@/locales';
import { ask } from '@/stores/questions';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  async function mayLeave(): Promise<boolean> {
    return (
      released.current ||
      ask({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      })
    );
  }

  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });

  return () => {
    released.current = true;
  };
}
