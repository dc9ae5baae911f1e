import type { Bytes } from '@ca/core/vault/ports';
import { getDocumentAsync } from 'expo-document-picker';
import type { OutgoingFile, PickedFile } from './files';

export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ name, uri, ...asset }) => {
    const file = asset.file as File;
    return {
      name,
      uri,
      mime: file.type,
      size: file.size,
      read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
      release: () => discard(uri),
    };
  });
}

export async function saveFile({ name, mime, content }: OutgoingFile): Promise<void> {
  // The browser may keep a Blob on disk, so a large file need not sit in memory.
  const pieces: Blob[] = [];
  for await (const chunk of content instanceof Uint8Array ? [content] : content)
    pieces.push(new Blob([chunk as Bytes]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mime }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const discard = (uri: string) => URL.revokeObjectURL(uri);

/** A browser hands files over without copying them. */
export function eraseClearCopies(): void {}
