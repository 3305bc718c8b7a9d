import { launchImageLibraryAsync } from 'expo-image-picker';

/**
 * The chosen picture in base64, or null if the user backs out. A `light` one is compressed first,
 * for waiting in the device's queue.
 */
export async function pickPicture({ light = false } = {}): Promise<string | null> {
  const quality = light ? 0.3 : 1;
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true, quality });
  return assets?.[0]?.base64 ?? null;
}
