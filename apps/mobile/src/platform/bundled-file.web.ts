import { Asset } from 'expo-asset';

export async function readBundledFile(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`Could not load ${response.url}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
