import BarcodeScanning from '@react-native-ml-kit/barcode-scanning';

/** ML Kit's bundled model, since expo-camera reads photos only with Google Play services. */
export async function decodeImage(uri: string): Promise<string[]> {
  return (await BarcodeScanning.scan(uri)).map((barcode) => barcode.value);
}
