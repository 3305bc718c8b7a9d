import { loadDecoder } from './decoder';

export async function decodeImage(uri: string): Promise<string[]> {
  const image = new Image();
  image.src = uri;
  const [Detector] = await Promise.all([loadDecoder(), image.decode()]);
  return (await new Detector().detect(image)).map((barcode) => barcode.rawValue);
}
