import type { BarcodeDetector } from 'barcode-detector';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** The library's default is a public CDN, which a shop's network may not reach. */
const FROM_OUR_SERVER = { locateFile: () => wasmUrl };

/** Loads ZXing for the browser, on first use. */
export async function loadDecoder(): Promise<typeof BarcodeDetector> {
  const zxing = await import('barcode-detector');
  try {
    await zxing.prepareZXingModule({ overrides: FROM_OUR_SERVER, fireImmediately: true });
  } catch (error) {
    // Or the failed download would be remembered until the page is reloaded.
    zxing.purgeZXingModule();
    throw error;
  }
  // expo-camera prefers the browser's own detector, which on Android needs Google Play services.
  Object.assign(globalThis, { BarcodeDetector: zxing.BarcodeDetector });
  return zxing.BarcodeDetector;
}
