export const fileSources = ['camera', 'gallery', 'documents'] as const;
export type FileSource = (typeof fileSources)[number];

export interface PickedFile {
  name: string;
  mime: string;
  size: number;
  /** What this platform's `FormData` takes as a file. */
  part: Blob;
  /** Deletes the picker's copy, if it made one. */
  discard: () => void;
}

/** Empty if the person cancelled. */
export type PickOutcome = PickedFile[] | 'denied';
