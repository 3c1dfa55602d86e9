import type { Destination } from '@diwan/contract/files';
import { create } from 'zustand';
import type { PickedFile } from '@/device/picked-file';

export interface Upload {
  /** Also the stored file's id, which makes a retry harmless. */
  id: string;
  /** What it was picked for, such as one task's reply. */
  scope: string;
  destination: Destination;
  picked: PickedFile;
  /** A `failed` upload may be tried again; a `refused` one would only be refused again. */
  state: 'waiting' | 'sending' | 'done' | 'failed' | 'refused';
  percent: number;
  problem?: string;
}

/** Outside the screens, so that an upload outlives the one it began on. */
export const useUploadList = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

export const allUploads = (): Upload[] => useUploadList.getState().uploads;

export const setUploads = (uploads: Upload[]): void => useUploadList.setState({ uploads });

export const changeUpload = (id: string, changes: Partial<Upload>): void =>
  setUploads(allUploads().map((each) => (each.id === id ? { ...each, ...changes } : each)));
