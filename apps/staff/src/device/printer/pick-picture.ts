import { launchImageLibraryAsync } from 'expo-image-picker';

/** The chosen picture in base64, or null if the user backs out. */
export async function pickPicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true });
  return assets?.[0]?.base64 ?? null;
}
