import { Linking } from 'react-native';

/** The phone's browser fetches it, since it may be larger than the app could hold. */
export async function downloadFrom(url: string): Promise<void> {
  await Linking.openURL(url);
}
