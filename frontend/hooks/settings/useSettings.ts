import type { Account } from '@diwan/contract/account';
import type { AlertType } from '@diwan/contract/notifications';
import { useUpdateAccount } from '@/data/account';
import { signOut } from '@/data/session';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { chooseLook, usePreferences, type Look } from '@/stores/preferences';
import { ask } from '@/stores/questions';

interface Settings {
  me: Account;
  look: Look;
  choose: (look: Partial<Look>) => void;
  alertToggles: { label: string; on: boolean; onChange: (on: boolean) => void }[];
  signOut: () => void;
}

async function confirmSignOut(): Promise<void> {
  const agreed = await ask({
    title: t('settings.signOutTitle'),
    message: t('settings.signOutMessage'),
    confirmLabel: t('settings.signOut'),
    destructive: true,
  });
  if (agreed) await signOut();
}

export function useSettings(): Settings {
  const me = useAccount();
  const update = useUpdateAccount();

  function setWanted(type: AlertType, wanted: boolean): void {
    const others = me.muted_types.filter((each) => each !== type);
    update.mutate({ muted_types: wanted ? others : [...others, type] });
  }

  return {
    me,
    look: usePreferences(),
    choose: (look) => void chooseLook(look),
    alertToggles: me.alert_types.map((type) => ({
      label: t(`alerts.types.${type}.toggle`),
      on: !me.muted_types.includes(type),
      onChange: (on) => setWanted(type, on),
    })),
    signOut: () => void confirmSignOut(),
  };
}
