import {
  PermissionStatus,
  useCameraPermissions,
  useMediaLibraryPermissions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoSource } from '@/lib/pick-photo';

/** Where a photo may come from. A source that the person has denied is left out. */
export function usePhotoSources(): PhotoSource[] {
  const [library] = useMediaLibraryPermissions();
  const [camera] = useCameraPermissions();
  // A browser's file dialog offers the camera by itself.
  const sources = Platform.OS === 'web' ? { library } : { library, camera };
  return (Object.keys(sources) as PhotoSource[]).filter(
    (source) => sources[source]?.status !== PermissionStatus.DENIED,
  );
}
