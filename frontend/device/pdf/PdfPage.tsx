import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';

const A4 = 595 / 842;
/** iOS draws nothing on a canvas much larger than this. */
const MOST_PIXELS = 12_000_000;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  number: number;
  zoom: number;
  scroller: RefObject<HTMLElement | null>;
}

function proportionOf(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return width / height;
}

/** Draws the page on a new canvas in the frame, and answers how to let go of it. */
function draw(page: PDFPageProxy, frame: HTMLElement): () => void {
  const natural = page.getViewport({ scale: 1 });
  const sharp = (frame.clientWidth * Math.max(devicePixelRatio, 2)) / natural.width;
  const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (natural.width * natural.height)));
  const viewport = page.getViewport({ scale });
  const canvas = frame.appendChild(document.createElement('canvas'));
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { position: 'absolute', width: '100%', height: '100%' });
  const drawing = page.render({ canvas, viewport });
  drawing.promise
    .then(async () => {
      // What a screen reader reads in place of the picture.
      const { items } = await page.getTextContent();
      canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
    })
    .catch(() => undefined);
  return () => {
    drawing.cancel();
    canvas.width = 0;
    canvas.remove();
    page.cleanup();
  };
}

/** Holds its picture only while it is near the screen, so a long document takes little memory. */
export function PdfPage({ pdf, number, zoom, scroller }: PdfPageProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const [page, setPage] = useState<PDFPageProxy>();
  const [near, setNear] = useState(false);

  useEffect(() => {
    const watcher = new IntersectionObserver(
      (changes) => setNear(changes.at(-1)?.isIntersecting ?? false),
      { root: scroller.current, rootMargin: '100%' },
    );
    if (frame.current) watcher.observe(frame.current);
    return () => watcher.disconnect();
  }, [scroller]);

  useEffect(() => {
    if (near) pdf.getPage(number).then(setPage, () => undefined);
  }, [near, pdf, number]);

  useEffect(
    () => (near && page && frame.current ? draw(page, frame.current) : undefined),
    [near, page, zoom],
  );

  return (
    <figure style={{ margin: 0, width: `${zoom * 100}%` }}>
      <div
        ref={frame}
        style={{
          position: 'relative',
          aspectRatio: page ? proportionOf(page) : A4,
          background: 'white',
        }}
      />
      <figcaption style={{ font: '13px/32px sans-serif', textAlign: 'center' }}>
        {number} / {pdf.numPages}
      </figcaption>
    </figure>
  );
}
