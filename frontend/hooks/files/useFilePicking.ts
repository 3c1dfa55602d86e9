import { tooManyFiles } from '@diwan/contract/files';
import { useState } from 'react';
import { Linking } from 'react-native';
import type { Action } from '@/components/kit/Button';
import { pickFiles } from '@/device/file-picker';
import type { FileSource } from '@/device/picked-file';
import { currentLocale, t } from '@/locales';
import { currentSession } from '@/stores/session';
import { toast } from '@/stores/toasts';
import type { Uploads } from './useUploads';

export interface FilePicking {
  /** Whether the choice of camera, photos or documents shows. */
  choosing: boolean;
  begin: () => void;
  close: () => void;
  pick: (source: FileSource) => void;
  problem?: { message: string; action?: Action };
}

export function useFilePicking({ room, add }: Pick<Uploads, 'room' | 'add'>): FilePicking {
  const [choosing, setChoosing] = useState(false);
  const [problem, setProblem] = useState<FilePicking['problem']>();
  const sayFull = (): void => toast(tooManyFiles[currentLocale()]);

  function close(): void {
    setChoosing(false);
    setProblem(undefined);
  }

  async function pick(source: FileSource): Promise<void> {
    const token = currentSession()?.token;
    const outcome = await pickFiles(source, Number.isFinite(room) ? room : 0);
    if (outcome === 'denied') {
      return setProblem({
        message: t(source === 'camera' ? 'files.denied.camera' : 'files.denied.gallery'),
        action: { label: t('files.openSettings'), onPress: () => void Linking.openSettings() },
      });
    }
    close();
    // A session can end while the picker is open, and the next person must not inherit the files.
    const taken = currentSession()?.token === token ? room : 0;
    add(outcome.slice(0, taken));
    outcome.slice(taken).forEach((file) => file.discard());
    if (outcome.length > room) sayFull();
  }

  return {
    choosing,
    problem,
    close,
    begin: () => (room > 0 ? setChoosing(true) : sayFull()),
    pick: (source) => void pick(source).catch(() => setProblem({ message: t('files.pickFailed') })),
  };
}
