'use dom';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { watchForStall } from '../stall-watch';
import { openPdf } from './open-pdf';
import { PdfPage } from './PdfPage';
import type { PdfViewerProps, ViewOutcome } from './viewer-props';

const unreadable = ['InvalidPDFException', 'PasswordException'];

export default function PdfPages(props: PdfViewerProps & { dom?: DOMProps }): ReactElement {
  const { zoom, captionColor, onOutcome } = props;
  // A web view gets a new copy of its props at every change.
  const [address] = useState(props.address);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const scroller = useRef<HTMLDivElement>(null);
  const report = useEffectEvent((outcome: ViewOutcome) => onOutcome(outcome));

  useEffect(() => {
    const loading = openPdf(address);
    const watch = watchForStall(() => report('failed'));
    loading.onProgress = () => watch.moved();
    loading.promise
      .then(
        (opened) => {
          setPdf(opened);
          report('shown');
        },
        ({ name }: Error) => {
          if (!loading.destroyed) report(unreadable.includes(name) ? 'unreadable' : 'failed');
        },
      )
      .finally(watch.stop);
    return () => {
      watch.stop();
      void loading.destroy();
    };
  }, [address]);

  return (
    <div
      ref={scroller}
      dir="ltr"
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', padding: 8, color: captionColor }}
    >
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, place) => (
          <PdfPage key={place} pdf={pdf} number={place + 1} zoom={zoom} scroller={scroller} />
        ))}
    </div>
  );
}
