import type { Bytes } from '@ca/core/vault/ports';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { readRange, writePieces } from './file-bytes';
import { onSystemScreen } from './system-screen';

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
  // iOS hands over a copy already, and asking for another would leave that one behind.
  const copyToCacheDirectory = Platform.OS !== 'ios';
  const { assets } = await onSystemScreen(() => getDocumentAsync({ multiple, copyToCacheDirectory }));
  return (assets ?? []).map(({ name, mimeType, uri }) => {
    const file = new File(uri);
    const { size } = file;
    return {
      name,
      uri,
      size,
      mime: mimeType ?? '',
      read: async (start = 0, end = size) => readRange(file, start, Math.min(end, size)),
      release: () => discard(uri),
    };
  });
}

/** Opens the share sheet. The receiving app may read the copy later, so it stays until the app locks. */
export async function saveFile({ name, mime, content }: OutgoingFile): Promise<void> {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  await writePieces(file, content instanceof Uint8Array ? [content] : content).catch((error) => {
    discard(file.uri);
    throw error;
  });
  await onSystemScreen(() => shareAsync(file.uri, { mimeType: mime, dialogTitle: name }));
}

export function discard(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Where iOS puts its copy of a picked file: `tmp/<bundle identifier>-Inbox`. */
function inboxes(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return (temporary.exists ? temporary.list() : []).filter((entry): entry is Directory =>
    entry.name.endsWith('-Inbox'),
  );
}

/** Removes the unsealed copies that sharing and the system's pickers leave. */
export function eraseClearCopies(): void {
  const pickers = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
  for (const folder of [outbox(), ...pickers, ...inboxes()]) if (folder.exists) folder.delete();
}
