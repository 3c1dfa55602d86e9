import type { FileSource, FileTrace, PickedFile, PickOutcome } from './picked-file';

const attributes: Record<FileSource, Record<string, string>> = {
  camera: { accept: 'image/*', capture: 'environment' },
  gallery: { accept: 'image/*', multiple: '' },
  documents: { multiple: '' },
};

const picked = (file: File): PickedFile => ({
  name: file.name,
  mime: file.type,
  size: file.size,
  uri: '',
  part: file,
  discard: () => undefined,
});

/** A page loses its picked files when it closes, so this one is empty. */
export const reopen = ({ name, mime }: FileTrace): PickedFile =>
  picked(new File([], name, { type: mime }));

/** The browser asks for any permission itself. */
export function pickFiles(source: FileSource): Promise<PickOutcome> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  Object.entries(attributes[source]).forEach(([name, value]) => input.setAttribute(name, value));
  // Safari drops the answer to an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])].map(picked));
    };
    input.click();
  });
}
