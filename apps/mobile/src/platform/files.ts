import type { Bytes } from '@ca/core/vault/ports';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  mime: string;
  size: number;
  /** Where the platform keeps it, for code that copies it without reading it. */
  uri: string;
  /** The whole file, or the range given. */
  read(start?: number, end?: number): Promise<Bytes>;
  /** Call when done: on a phone, picking makes an unsealed copy. */
  release(): void;
}

export interface OutgoingFile {
  /** See `fileName` in the core's `text` module. */
  name: string;
  mime: string;
  content: Uint8Array | AsyncIterable<Uint8Array>;
}

const outbox = () => new Directory(Paths.cache, 'outgoing');

/** Empty when the user cancels. Any file can be chosen, since phones know few of the field's types. */
export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, mimeType, uri }) => {
    const file = new File(uri);
    return {
      name,
      uri,
      mime: mimeType ?? '',
      size: file.size,
      async read(start = 0, end = file.size) {
        const handle = file.open();
        try {
          handle.offset = start;
          return handle.readBytes(Math.min(end, file.size) - start) as Bytes;
        } finally {
          handle.close();
        }
      },
      release: () => file.exists && file.delete(),
    };
  });
}

/** Opens the share sheet. The receiving app may read the copy later, so it stays until the app locks. */
export async function saveFile({ name, mime, content }: OutgoingFile): Promise<void> {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for await (const chunk of content instanceof Uint8Array ? [content] : content) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Removes the unsealed copies that sharing and the system's pickers leave. */
export function eraseClearCopies(): void {
  const pickers = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  for (const folder of [outbox(), ...pickers]) if (folder.exists) folder.delete();
}
