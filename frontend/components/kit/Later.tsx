import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children after the frame that the person is waiting for. */
export const Later = ({ children }: PropsWithChildren): ReactNode =>
  useDeferredValue(true, false) && children;
