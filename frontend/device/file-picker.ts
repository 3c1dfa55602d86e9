import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { FileSource, FileTrace, PickedFile, PickOutcome } from './picked-file';

const photoOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // An iPhone then hands over JPEG in place of HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function picked(copy: File, name: string, mime = 'application/octet-stream'): PickedFile {
  return {
    name,
    mime,
    size: copy.size,
    uri: copy.uri,
    // React Native streams a part with a `uri` from disk; the DOM's types know only Blob.
    part: { uri: copy.uri, name, type: mime } as unknown as Blob,
    discard() {
      // Anything outside the app's cache is the person's own.
      if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
    },
  };
}

/** A file that was picked before a restart. It is empty if the system has cleared the copy. */
export const reopen = ({ uri, name, mime }: FileTrace): PickedFile =>
  picked(new File(uri), name, mime);

function photos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const copy = new File(uri);
    // A converted photo may still carry its original's extension.
    return picked(copy, fileName?.replace(/\.\w+$/, copy.extension) ?? copy.name, mimeType);
  });
}

/** `most` is only a hint: not every picker can count. */
export async function pickFiles(source: FileSource, most: number): Promise<PickOutcome> {
  if (source === 'documents') {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => picked(new File(uri), name, mimeType));
  }
  if (source === 'camera') {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    return photos(await ImagePicker.launchCameraAsync({ ...photoOptions, quality: 0.85 }));
  }
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const several = { allowsMultipleSelection: true, selectionLimit: most };
  return photos(await ImagePicker.launchImageLibraryAsync({ ...photoOptions, ...several }));
}
