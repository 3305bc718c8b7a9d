import { encode } from 'uqr';
import { bitmapDots, type Dots } from './bitmap';
import { PAPER, type PaperWidth, type PictureRow } from './slip';

/** About 30 and 35 mm, with the quiet zone. */
const QR_SIDE = { 58: 240, 80: 280 } as const;
/** Heat spreads, so smaller modules blur into each other. */
const MIN_MODULE_DOTS = 3;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

function qrDots(content: string, widthMm: PaperWidth): Dots {
  const { data, size } = encode(content.replace(LONE_SURROGATE, '\ufffd'), { ecc: 'M', border: 4 });
  const scale = Math.max(MIN_MODULE_DOTS, Math.floor(QR_SIDE[widthMm] / size));
  return {
    width: size * scale,
    height: size * scale,
    isBlack: (x, y) => data[Math.floor(y / scale)]?.[Math.floor(x / scale)] === true,
  };
}

/** The row's dots, centred across the whole paper so that no printer has to align them. */
export function pictureDots(row: PictureRow, widthMm: PaperWidth): Dots {
  const picture = row.kind === 'qr' ? qrDots(row.content, widthMm) : bitmapDots(row.bitmap);
  const width = PAPER[widthMm].dots;
  const left = Math.floor((width - picture.width) / 2);
  return {
    width,
    height: picture.height,
    isBlack: (x, y) => x >= left && x < left + picture.width && picture.isBlack(x - left, y),
  };
}
