export const fileSources = ['camera', 'gallery', 'documents'] as const;
export type FileSource = (typeof fileSources)[number];

/** What can be stored of a picked file. */
export interface FileTrace {
  name: string;
  mime: string;
  size: number;
  /** Where the picker left its copy; empty in a browser. */
  uri: string;
}

export interface PickedFile extends FileTrace {
  /** What this platform's `FormData` takes as a file. */
  part: Blob;
  /** Deletes the picker's copy, if it made one. */
  discard: () => void;
}

/** Empty if the person cancelled. */
export type PickOutcome = PickedFile[] | 'denied';
