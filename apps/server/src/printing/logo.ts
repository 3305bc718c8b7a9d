import { LOGO_DOTS, MAX_LOGO_BYTES, toBitmap, type Bitmap, type Dots } from '@phone-retail/core';
import { openPicture, type PictureRefusal } from '../platform';

export const LOGO_LIMITS = { bytes: MAX_LOGO_BYTES, pixels: 25_000_000 } as const;

export type LogoRefusal = PictureRefusal | 'blank';
export type LogoResult = { ok: true; logo: Bitmap } | { ok: false; reason: LogoRefusal };

/** Greys this close to white or black are taken as such, or a JPEG's noise prints as specks. */
const CLEAN_MARGIN = 24;

/** Floyd and Steinberg's shares of a dot's error: [right, down, share]. */
const DIFFUSION = [
  [1, 0, 7 / 16],
  [-1, 1, 3 / 16],
  [0, 1, 5 / 16],
  [1, 1, 1 / 16],
] as const;

function dither(greys: Uint8Array, width: number, height: number): Dots {
  const errors = new Float32Array(greys.length);
  const black = greys.map((grey, at) => {
    if (grey <= CLEAN_MARGIN) return 1;
    if (grey >= 255 - CLEAN_MARGIN) return 0;
    const wanted = grey + (errors[at] ?? 0);
    const printed = wanted < 128 ? 0 : 255;
    for (const [right, down, share] of DIFFUSION) {
      const x = (at % width) + right;
      const next = at + down * width + right;
      if (x >= 0 && x < width && next < errors.length)
        errors[next] = (errors[next] ?? 0) + (wanted - printed) * share;
    }
    return printed === 0 ? 1 : 0;
  });
  return { width, height, isBlack: (x, y) => black[y * width + x] === 1 };
}

const refuse = (reason: LogoRefusal): LogoResult => ({ ok: false, reason });

/** Turns an uploaded picture into the dots that a receipt prints, on either width of paper. */
export async function convertLogo(upload: Uint8Array): Promise<LogoResult> {
  const image = await openPicture(upload, LOGO_LIMITS);
  if (typeof image === 'string') return refuse(image);

  const fitted = await image
    .resize({ ...LOGO_DOTS, fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!fitted) return refuse('not_an_image');

  // A white logo on a clear ground would print as nothing.
  if (fitted.data.every((grey) => grey >= 255 - CLEAN_MARGIN)) return refuse('blank');
  return { ok: true, logo: toBitmap(dither(fitted.data, fitted.info.width, fitted.info.height)) };
}
