import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { NoSuchPage } from './NoSuchPage';

/** Keeps a form from those who may not save it. Once open it stays, so that nothing typed is lost. */
export function Editing({ allowed, children }: PropsWithChildren<{ allowed: boolean }>): ReactNode {
  const [opened, setOpened] = useState(allowed);
  if (allowed && !opened) setOpened(true);
  return opened ? children : <NoSuchPage />;
}
