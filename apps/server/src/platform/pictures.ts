import type { Sharp } from 'sharp';

export type PictureRefusal = 'too_many_bytes' | 'too_many_pixels' | 'not_an_image';

/** PNG, JPEG and WebP, as hex. Checked first, so that no other decoder ever sees an upload. */
const SIGNATURE = /^(89504e470d0a1a0a|ffd8ff|52494646.{8}57454250)/;

/** An upload, upright and on white, or why it is refused. Only its header has been read so far. */
export async function openPicture(
  upload: Uint8Array,
  limits: { bytes: number; pixels: number },
): Promise<Sharp | PictureRefusal> {
  if (upload.length > limits.bytes) return 'too_many_bytes';
  if (!SIGNATURE.test(Buffer.from(upload.subarray(0, 12)).toString('hex'))) return 'not_an_image';

  // Loaded on first use, to keep it out of the server's start-up.
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });

  const header = await image.metadata().catch(() => null);
  if (!header) return 'not_an_image';
  if (header.width * header.height > limits.pixels) return 'too_many_pixels';
  return image.flatten({ background: 'white' });
}
