import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { ServerImageProps } from './server-image';

/** An `img` sends no headers, and expo-image never releases the copy that it fetches for one. */
export function ServerImage(props: ServerImageProps): ReactElement | null {
  const { address, fit, label = '', onLoad, onError } = props;
  const [source, setSource] = useState<string>();
  const fail = useEffectEvent(() => onError?.());

  useEffect(() => {
    const stop = new AbortController();
    async function load(): Promise<void> {
      const response = await fetch(address.uri, { headers: address.headers, signal: stop.signal });
      if (!response.ok) return fail();
      const copy = URL.createObjectURL(await response.blob());
      stop.signal.addEventListener('abort', () => URL.revokeObjectURL(copy));
      setSource(copy);
    }
    load().catch(() => stop.signal.aborted || fail());
    return () => stop.abort();
  }, [address]);

  if (!source) return null;
  return (
    <img
      src={source}
      alt={label}
      onLoad={onLoad}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
