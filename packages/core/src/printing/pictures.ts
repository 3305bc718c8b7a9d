import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';
import { bitmapDots, type Dots } from './bitmap';
import { PAPER, type PaperWidth, type PictureRow } from './slip';

/** About 30 and 35 mm, with the quiet zone. */
const QR_SIDE = { 58: 240, 80: 280 } as const;
/** Heat spreads, so smaller modules blur into each other. */
const MIN_MODULE_DOTS = 3;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** 9 mm. */
const BAR_HEIGHT = 72;
const BAR_DOTS = { least: 2, most: 3 };
const QUIET_MODULES = 10;
const SMALL_QR_SIDE = 140;

function qrDots(content: string, side: number): Dots {
  const { data, size } = encode(content.replace(LONE_SURROGATE, '\ufffd'), { ecc: 'M', border: 4 });
  const scale = Math.max(MIN_MODULE_DOTS, Math.floor(side / size));
  return {
    width: size * scale,
    height: size * scale,
    isBlack: (x, y) => data[Math.floor(y / scale)]?.[Math.floor(x / scale)] === true,
  };
}

/** Code 128, or null for text that it cannot hold or that the paper is too narrow for. */
function barDots(content: string, widthMm: PaperWidth): Dots | null {
  if (!/^[ -~]+$/.test(content)) return null;
  // Handed a plain object, the library fills it with the modules, 1 for a bar.
  const drawn: { encodings?: { data: string }[] } = {};
  JsBarcode(drawn, content, { format: 'CODE128' });
  const modules = drawn.encodings?.[0]?.data ?? '';
  const fitting = Math.floor(PAPER[widthMm].dots / (modules.length + 2 * QUIET_MODULES));
  if (fitting < BAR_DOTS.least) return null;
  const scale = Math.min(fitting, BAR_DOTS.most);
  return {
    width: modules.length * scale,
    height: BAR_HEIGHT,
    isBlack: (x) => modules[Math.floor(x / scale)] === '1',
  };
}

function dotsOf(row: PictureRow, widthMm: PaperWidth): Dots {
  if (row.kind === 'bitmap') return bitmapDots(row.bitmap);
  if (row.kind === 'qr') return qrDots(row.content, QR_SIDE[widthMm]);
  return barDots(row.content, widthMm) ?? qrDots(row.content, SMALL_QR_SIDE);
}

/** The row's dots, centred across the whole paper so that no printer has to align them. */
export function pictureDots(row: PictureRow, widthMm: PaperWidth): Dots {
  const picture = dotsOf(row, widthMm);
  const width = PAPER[widthMm].dots;
  const left = Math.floor((width - picture.width) / 2);
  return {
    width,
    height: picture.height,
    isBlack: (x, y) => x >= left && x < left + picture.width && picture.isBlack(x - left, y),
  };
}
