import { useState } from 'react';
import type { ViewOutcome } from '@/device/pdf/viewer-props';
import type { ServerAddress } from '@/device/server-image';
import { useConnection } from '@/stores/connection';
import { useAddress } from './useFileAccess';
import type { Previewed } from './useFileScreen';

const LARGEST_ZOOM = 3;

export interface Preview {
  /** Absent for a file that only another app can show. */
  kind: 'picture' | 'pdf' | undefined;
  address: ServerAddress;
  state: ViewOutcome | 'loading' | 'offline';
  report: (outcome: ViewOutcome) => void;
  retry: () => void;
  zoom: number;
  zoomedIn: boolean;
  /** Goes closer, and from the closest back to the whole. */
  stepZoom: () => void;
}

export function usePreview({ path, picturePath, mime }: Previewed): Preview {
  const online = useConnection((connection) => connection.online);
  const [outcome, setOutcome] = useState<ViewOutcome>();
  const [zoom, setZoom] = useState(1);
  const offline = outcome === 'failed' && !online;

  // What failed for want of a connection is loaded again when that returns.
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && outcome === 'failed') setOutcome(undefined);
  }

  const documentKind = mime === 'application/pdf' ? 'pdf' : undefined;
  return {
    kind: picturePath ? 'picture' : documentKind,
    address: useAddress(picturePath ?? path),
    state: offline ? 'offline' : (outcome ?? 'loading'),
    report: setOutcome,
    retry: () => setOutcome(undefined),
    zoom,
    zoomedIn: zoom === LARGEST_ZOOM,
    stepZoom: () => setZoom((zoom % LARGEST_ZOOM) + 1),
  };
}
