import type { BarcodeSettings } from 'expo-camera';

/** `insecure`: browsers give a camera only to HTTPS pages and to localhost. */
export type CameraFault = 'denied' | 'insecure' | 'unavailable';

/** What is printed on boxes and shown by wallets. Formats such as ITF would only add misreads. */
export const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'ean13', 'ean8', 'upc_a', 'qr', 'datamatrix', 'pdf417'],
};
