import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import type { PdfViewerProps } from './viewer-props';

/** pdfjs is large, so it is fetched when the first PDF opens. */
export function PdfViewer(props: PdfViewerProps): ReactElement | null {
  const [pages, setPages] = useState<{ default: ComponentType<PdfViewerProps> }>();
  const fail = useEffectEvent(() => props.onOutcome('failed'));
  useEffect(() => {
    import('./PdfPages').then(setPages, () => fail());
  }, []);
  return pages ? <pages.default {...props} /> : null;
}
