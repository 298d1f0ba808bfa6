import { Asset } from 'expo-asset';

export async function loadAssetBytes(
  moduleId: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}
