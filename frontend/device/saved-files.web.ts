const HANDOVER_MS = 10_000;

export const savesBySharing: boolean = false;

export function saveFile(bytes: ArrayBuffer, name: string, type: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), HANDOVER_MS);
  return Promise.resolve();
}

/** The browser keeps nothing: the server marks every file `no-store`. */
export const wipeSavedFiles = (): Promise<void> => Promise.resolve();
