import type { CameraFault } from './camera-settings';
import { loadDecoder } from './decoder';

/** expo-camera's own request calls a missing camera and a plain-HTTP page "denied" too. */
export async function requestCamera(): Promise<CameraFault | null> {
  if (!window.isSecureContext) return 'insecure';
  try {
    await Promise.all([tryCamera(), loadDecoder()]);
    return null;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
}

async function tryCamera() {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  for (const track of stream.getTracks()) track.stop();
}
