import { Camera } from 'expo-camera';
import type { CameraFault } from './camera-settings';

/** Asks for the camera if need be. Null means that it may be used. */
export async function requestCamera(): Promise<CameraFault | null> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? null : 'denied';
}
