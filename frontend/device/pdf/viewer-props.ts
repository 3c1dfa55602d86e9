import type { ServerAddress } from '../server-image';

/** `unreadable` is a damaged or locked file; `failed` did not arrive, and may on another try. */
export type ViewOutcome = 'shown' | 'unreadable' | 'failed';

/** On a phone these cross into a web view, so they are plain data and top-level functions. */
export interface PdfViewerProps {
  address: ServerAddress;
  /** 1 fits a page to the width. */
  zoom: number;
  captionColor: string;
  onOutcome: (outcome: ViewOutcome) => void;
}
