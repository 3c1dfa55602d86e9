import { useEffect, useRef, useState } from 'react';
import type { Action } from '@/components/kit/Button';
import { CallError } from '@/data/call-error';
import { receiveFile } from '@/data/transfers';
import { saveFile, savesBySharing } from '@/device/saved-files';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';
import type { Previewed } from './useFileScreen';

interface Download {
  action: Action;
  /** Set while it is under way. */
  percent: number | undefined;
}

/** Leaving the screen cancels it. */
export function useDownload({ path, name, mime }: Previewed): Download {
  const [percent, setPercent] = useState<number>();
  const underWay = useRef<AbortController>(undefined);
  useEffect(() => () => underWay.current?.abort(), []);

  async function download(): Promise<void> {
    if (underWay.current) return;
    const { signal } = (underWay.current = new AbortController());
    setPercent(0);
    try {
      await saveFile(await receiveFile(path, { signal, onProgress: setPercent }), name, mime);
    } catch (error) {
      if (!signal.aborted)
        toast(error instanceof CallError ? error.message : t('files.saveFailed'));
    } finally {
      underWay.current = undefined;
      setPercent(undefined);
    }
  }

  const label = t(savesBySharing ? 'files.saveOrShare' : 'files.download');
  return { percent, action: { label, onPress: () => void download() } };
}
