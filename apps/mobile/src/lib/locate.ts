import type { Point } from '@fullchair/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Where the device is, or null if the person or the device won't say. */
export async function locate(): Promise<Point | null> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
