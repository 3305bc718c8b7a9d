import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pickPicture } from './pick-picture';

/** A new photo in base64, or null if the user backs out. Without the camera, one that they choose. */
export async function takePicture(): Promise<string | null> {
  if (!(await requestCameraPermissionsAsync()).granted) return pickPicture({ light: true });
  const { assets } = await launchCameraAsync({ base64: true, quality: 0.3 });
  return assets?.[0]?.base64 ?? null;
}
