import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';

const MAX_SIDE = 576;

const bytesPerRow = (width: number) => Math.ceil(width / 8);

/** One bit a dot, 1 for black, the top bit leftmost. Each row starts a new byte. */
export const Bitmap = z
  .object({
    width: z.int().min(1).max(MAX_SIDE),
    height: z.int().min(1).max(MAX_SIDE),
    /** The packed rows, in base64. */
    rows: z.base64().max((bytesPerRow(MAX_SIDE) * MAX_SIDE * 4) / 3),
  })
  .refine(
    ({ width, height, rows }) =>
      Math.floor((rows.replace(/={1,2}$/, '').length * 3) / 4) === bytesPerRow(width) * height,
    { path: ['rows'], error: 'The rows do not match the width and height' },
  );
export type Bitmap = z.output<typeof Bitmap>;

/** A picture to read dot by dot, whatever it is made from. */
export interface Dots {
  width: number;
  height: number;
  isBlack: (x: number, y: number) => boolean;
}

export function packDots({ width, height, isBlack }: Dots): Uint8Array {
  const stride = bytesPerRow(width);
  const bytes = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * stride + (x >> 3);
      if (isBlack(x, y)) bytes[at] = (bytes[at] ?? 0) | (0x80 >> (x & 7));
    }
  }
  return bytes;
}

export function toBitmap(dots: Dots): Bitmap {
  return { width: dots.width, height: dots.height, rows: fromByteArray(packDots(dots)) };
}

export function bitmapDots({ width, height, rows }: Bitmap): Dots {
  const stride = bytesPerRow(width);
  const bytes = toByteArray(rows);
  return {
    width,
    height,
    isBlack: (x, y) => ((bytes[y * stride + (x >> 3)] ?? 0) & (0x80 >> (x & 7))) !== 0,
  };
}
