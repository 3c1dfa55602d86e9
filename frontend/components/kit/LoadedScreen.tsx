import type { ReactElement } from 'react';
import type { Loadable } from './loadable';
import { Waiting } from './Loaded';
import { Screen } from './Screen';

interface LoadedScreenProps<Data> {
  /** The header while there is no record yet. */
  title: string;
  from: Loadable<Data>;
  /** The whole screen for the record. */
  children: (data: Data) => ReactElement;
}

export function LoadedScreen<Data>({
  title,
  from,
  children,
}: LoadedScreenProps<Data>): ReactElement {
  if (from.data !== undefined) return children(from.data);
  return (
    <Screen title={title}>
      <Waiting {...from} />
    </Screen>
  );
}
