import { limits } from '@diwan/contract/limits';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** A search box's words, once the typing pauses; `undefined` while there are none. */
export function useSearch(): [words: string | undefined, onType: (typed: string) => void] {
  const [typed, setTyped] = useState('');
  const [words, setWords] = useState('');
  useEffect(() => {
    const pause = setTimeout(
      () => setWords(typed.trim().slice(0, limits.title)),
      typed ? PAUSE_MS : 0,
    );
    return () => clearTimeout(pause);
  }, [typed]);
  return [words || undefined, setTyped];
}
