// A phone has all its code already; the web twin downloads the sheet when it is first opened.
export { ShareSheet as ShareSheetEntry } from './ShareSheet';
