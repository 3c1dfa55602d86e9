import {
  fetchData,
  getDocument,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Imported so, the worker's code runs in the page: a web view's file:// page may start no worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';
import type { ServerAddress } from '../server-image';

/** pdfjs asks this for what it does not bundle. It has a fallback for everything but JPEG 2000. */
class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    if (filename !== 'openjpeg.wasm') throw new Error(`${filename} is not bundled.`);
    return (await fetchData(jpeg2000Decoder, 'bytes')) as Uint8Array;
  }
}

export const openPdf = ({ uri, headers }: ServerAddress): PDFDocumentLoadingTask =>
  getDocument({
    url: uri,
    httpHeaders: headers,
    disableRange: true,
    isEvalSupported: false,
    BinaryDataFactory: BundledData,
  });
