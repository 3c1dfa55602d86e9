import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const DOWNLOADS = 'Downloads';
// A name holds 255 bytes, and a letter may take three.
const LONGEST_NAME = 80;

/** A phone hands a file to the share sheet, where it can also be saved. */
export const savesBySharing: boolean = true;

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export async function saveFile(bytes: ArrayBuffer, name: string, mimeType: string): Promise<void> {
  // The receiving app may read it after the sheet has closed, so it stays until the next one.
  removeFolder(DOWNLOADS);
  const plainName = [...name.replace(/[/\\%#?]/g, '_')].slice(-LONGEST_NAME).join('');
  const file = new File(Paths.cache, DOWNLOADS, plainName);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Removes downloads, the pickers' copies and cached pictures. */
export async function wipeSavedFiles(): Promise<void> {
  [DOWNLOADS, 'ImagePicker', 'DocumentPicker'].forEach(removeFolder);
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
