import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { firstScreenDrawn } from '@/device/paint';

/** Mounts its children after the app's first screen. */
export function Later({ children }: PropsWithChildren): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => void firstScreenDrawn.then(() => setDue(true)), []);
  return due && children;
}
