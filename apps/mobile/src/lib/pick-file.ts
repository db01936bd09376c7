import { IMPORT_LIMITS, IMPORT_TOO_LARGE, Refusal } from '@fullchair/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

interface PickedFile {
  name: string;
  base64: string;
}

export async function pickClientList(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: true })).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > IMPORT_LIMITS.megabytes * 2 ** 20)
    throw new Refusal('too_large', IMPORT_TOO_LARGE);
  // A browser hands over a data URL, and a phone a path.
  const base64 =
    asset.base64 === undefined
      ? await new File(asset.uri).base64()
      : (asset.base64.split(',')[1] ?? '');
  return { name: asset.name, base64 };
}
