import { launchImageLibraryAsync } from 'expo-image-picker';
import { decodeImage } from './decode-image';

/** Every code in a photo that the user picks, or null if none was picked. Rejects if unreadable. */
export async function readCodesFromPhoto(): Promise<string[] | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const photo = assets?.[0];
  return photo ? (await decodeImage(photo.uri)).filter(Boolean) : null;
}
