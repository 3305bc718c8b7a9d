import bwip from 'bwip-js';
import { writeFileSync } from 'node:fs';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];

/** Writes a one-frame video of a Code 128 barcode, for Chromium to play as its camera. */
export function filmBarcode(text: string, file: string): void {
  const bars = bwip.raw({ bcid: 'code128', text })[0].sbs;
  const stripe = Buffer.concat(
    bars.map((width, index) => Buffer.alloc(width * MODULE, index % 2 ? 235 : 16)),
  );
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 140; y < 340; y++) stripe.copy(luma, y * WIDTH + ((WIDTH - stripe.length) >> 1));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
}
