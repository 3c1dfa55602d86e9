import type { Session } from '@diwan/contract/account';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { QuestionDialog } from '@/components/kit/Dialog';
import { Later } from '@/components/kit/Later';
import { Prompt } from '@/components/kit/Prompt';
import { Guarded } from '@/components/shell/Guarded';
import { usePush } from '@/hooks/alerts/usePush';
import { AccountContext } from '@/hooks/shell/useAccount';
import { useWorkspace } from '@/hooks/shell/useWorkspace';
import { t } from '@/locales';
import { useSession } from '@/stores/session';

// A screen opened by a link or an alert has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const action = { label: t('common.retry'), onPress: () => void retry() };
  return <Prompt icon={TriangleAlert} message={t('common.crashed')} action={action} />;
}

function Connections({ token, user }: Session): null {
  useWorkspace(token);
  usePush(user.id);
  return null;
}

function Workspace({ token, user }: Session): ReactElement {
  return (
    <AccountContext value={user}>
      <Portal.Host>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => <Guarded name={route.name}>{children}</Guarded>}
        />
        <QuestionDialog />
      </Portal.Host>
      <Later>
        <Connections token={token} user={user} />
      </Later>
    </AccountContext>
  );
}

export default function WorkspaceLayout(): ReactElement | null {
  const session = useSession((state) => state.session);
  return session ? <Workspace key={session.token} {...session} /> : null;
}
