import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's text, without direction marks. Arabic comes out in no dependable order. */
export async function pdfPages(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join('');
    pages.push(text.replace(/[\u200b\u2066-\u2069]/g, ''));
  }
  await pdf.destroy();
  return pages;
}
