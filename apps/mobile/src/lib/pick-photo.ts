import { Refusal } from '@fullchair/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from 'i18next';
import { notifyFailure } from './notify';

export type PhotoSource = 'library' | 'camera';

const LONGEST_SIDE = 1600;

/** A JPEG in base64, small enough to send over a phone's connection. */
export async function pickPhoto(source: PhotoSource = 'library'): Promise<string | null> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
    if (!asset) return null;
    const scale = Math.min(1, LONGEST_SIDE / Math.max(asset.width, asset.height));
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ width: Math.round(asset.width * scale) })
      .renderAsync();
    return (
      (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true })).base64 ??
      null
    );
  } catch {
    notifyFailure(new Refusal('invalid_input', t('common.notAPhoto')));
    return null;
  }
}
