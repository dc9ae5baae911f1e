import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A file that ships with the app, which Android first copies out of its package. `module` is what importing it gives. */
export async function bundledFile(module: number): Promise<File> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri);
}

export const readBundledFile = async (module: number): Promise<Uint8Array> => (await bundledFile(module)).bytes();
