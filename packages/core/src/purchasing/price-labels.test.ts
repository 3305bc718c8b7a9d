import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { readBack } from '@phone-retail/stand-ins/read-back';
import { beforeAll, expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { slipToEscPos } from '../printing/escpos';
import { Slip, SLIP_LIMITS } from '../printing/slip';
import { layOutPriceLabels } from './price-labels';

// Left to itself, the decoder would fetch its WebAssembly from the internet.
beforeAll(() => {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
});

const MARGIN = 30;

async function scan({ width, height, rows }) {
  const [wide, high] = [width + 2 * MARGIN, height + 2 * MARGIN];
  const data = new Uint8ClampedArray(wide * high * 4).map((_, at) => {
    const dot = at >> 2;
    return at % 4 < 3 && rows[Math.floor(dot / wide) - MARGIN]?.[(dot % wide) - MARGIN] === '1'
      ? 0
      : 255;
  });
  const [found] = await readBarcodes({ data, width: wide, height: high });
  return [found?.format, found?.text];
}

const film = { name: '钢化膜', sku: 'FILM-1', barcode: '6901443000031', retailPrice: 4900 };

test.each([58, 80])(
  'on %i mm paper each label scans as its barcode, or else its SKU',
  async (widthMm) => {
    const skus = ['FILM-1', '膜-01', 'HW-MATE70PRO-512GB-SPRUCE-GREEN'];
    const products = [film, ...skus.map((sku) => ({ ...film, sku, barcode: null }))];
    const printed = readBack(slipToEscPos(Slip.parse(layOutPriceLabels(products, widthMm))));
    expect(printed.text).toMatch(/钢化膜\s+￥49\.00/);
    expect(await Promise.all(printed.bitmaps.map(scan))).toEqual([
      ['Code128', film.barcode],
      ['Code128', skus[0]],
      ['QRCode', skus[1]],
      ['QRCode', skus[2]],
    ]);
  },
);

test('a slip holds labels up to its limit', () => {
  const fits = (count) => Slip.safeParse(layOutPriceLabels(Array(count).fill(film), 58)).success;
  expect([fits(SLIP_LIMITS.barcodes), fits(SLIP_LIMITS.barcodes + 1)]).toEqual([true, false]);
});
