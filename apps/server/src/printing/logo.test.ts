import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { bitmapDots, Logo } from '@phone-retail/core';
import { convertLogo, LOGO_LIMITS } from './logo';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

/** Black on the left, clear on the right. */
const halfBlack = () => plain(400, 400, 'black').extend({ right: 400, background: '#0000' });

async function dotsOf(image) {
  const { logo } = await convertLogo(await image.toBuffer());
  return bitmapDots(Logo.parse(logo));
}

test.each(['png', 'webp'])('a %s is fitted to the paper, and clear is white', async (format) => {
  const dots = await dotsOf(halfBlack().toFormat(format));
  expect([dots.width, dots.height]).toEqual([320, 160]);
  expect([dots.isBlack(80, 80), dots.isBlack(240, 80)]).toEqual([true, false]);
});

test('a photo taken sideways is turned upright', async () => {
  const photo = plain(400, 400, 'black').extend({ right: 400, background: 'white' });
  const dots = await dotsOf(photo.withMetadata({ orientation: 6 }).jpeg());
  expect([dots.width, dots.height]).toEqual([80, 160]);
  expect([dots.isBlack(40, 40), dots.isBlack(40, 120)]).toEqual([true, false]);
});

test.each(['srgb', 'rgb16', 'grey16'])(
  'grey in %s prints as a share of the dots',
  async (space) => {
    const dots = await dotsOf(plain(100, 100, '#bfbfbf').toColourspace(space).png());
    const black = Array.from({ length: 10_000 }).filter((_, at) =>
      dots.isBlack(at % 100, Math.floor(at / 100)),
    );
    expect(black.length / 10_000).toBeCloseTo(0.25, 1);
  },
);

const png = await halfBlack().png().toBuffer();

/** Only the header claims the size, so decoding it would give another reason. */
function claimingToBe(width, height) {
  const forged = Buffer.from(png);
  forged.writeUInt32BE(width, 16);
  forged.writeUInt32BE(height, 20);
  forged.writeUInt32BE(crc32(forged.subarray(12, 29)), 29);
  return forged;
}

test.each([
  ['a large file', Buffer.concat([png, Buffer.alloc(LOGO_LIMITS.bytes)]), 'too_many_bytes'],
  ['a huge picture', claimingToBe(30_000, 30_000), 'too_many_pixels'],
  ['an empty file', Buffer.alloc(0), 'not_an_image'],
  ['a drawing in SVG', Buffer.from('<svg width="9" height="9"/>'), 'not_an_image'],
  ['half a picture', png.subarray(0, png.length / 2), 'not_an_image'],
  ['white on clear', await plain(9, 9, '#fff8').png().toBuffer(), 'blank'],
])('%s is refused with the reason', async (_, upload, reason) => {
  expect(await convertLogo(upload)).toEqual({ ok: false, reason });
});
