import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';
import PdfPages from './PdfPages';
import type { PdfViewerProps } from './viewer-props';

const webView: DOMProps = {
  useExpoDOMWebView: false,
  contentInsetAdjustmentBehavior: 'never',
  // Expo's page forbids pinching.
  injectedJavaScript: `document.querySelector('meta[name=viewport]').content = 'width=device-width, initial-scale=1';`,
};

/** Android's web view shows no PDF by itself, so pdfjs draws it there as in a browser. */
export function PdfViewer(props: PdfViewerProps): ReactElement {
  return <PdfPages {...props} dom={webView} />;
}
