declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

declare module '*.wasm' {
  const address: string;
  export default address;
}
