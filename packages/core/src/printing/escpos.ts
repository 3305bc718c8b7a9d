// An entry of its own, `@phone-retail/core/escpos`, so that the web app never bundles the GBK table.
// The library reads that table at the first print and needs no Buffer or TextDecoder. (iconv-lite
// asks for a UTF-16 TextDecoder on import, which Hermes and Expo do not have.)
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { packDots, type Dots } from './bitmap';
import { pictureDots } from './pictures';
import type { Slip, TextRow } from './slip';
import { printable } from './text';

const [LF, DLE, ESC, FS, GS] = [0x0a, 0x10, 0x1b, 0x1c, 0x1d];

const RESET = [ESC, 0x40];
const CHINESE_MODE = [FS, 0x26];
/** Clears the tear bar on printers with no cutter, which ignore the cut. */
const FEED = [ESC, 0x64, 4];
const CUT = [GS, 0x56, 0x42, 0];
const bold = (on = false) => [ESC, 0x45, on ? 1 : 0];
const double = (on = false) => [GS, 0x21, on ? 0x11 : 0];

/** Pictures go in bands, as cheap printers have small buffers. */
const BAND_HEIGHT = 128;
/** After DLE: send status, recover from an error, and open the drawer or switch off. */
const REAL_TIME_COMMANDS = [0x04, 0x05, 0x14];

/** A printer obeys real-time commands even inside a picture. Moving one dot aside breaks them. */
const defuse = (raster: Uint8Array) =>
  raster.map((byte, at) =>
    byte === DLE && REAL_TIME_COMMANDS.includes(raster[at + 1] ?? 0) ? DLE >> 1 : byte,
  );

function encodeDots({ width, height, isBlack }: Dots): number[] {
  return Array.from({ length: Math.ceil(height / BAND_HEIGHT) }).flatMap((_, band) => {
    const top = band * BAND_HEIGHT;
    const rows = Math.min(BAND_HEIGHT, height - top);
    const raster = packDots({ width, height: rows, isBlack: (x, y) => isBlack(x, top + y) });
    return [GS, 0x76, 0x30, 0, width / 8, 0, rows, 0, ...defuse(raster)];
  });
}

/** The bytes for a thermal printer: GBK text, pictures as raster, then a feed and a cut. */
export function slipToEscPos({ rows, widthMm }: Slip): Uint8Array {
  const toGbk = createMultibyteEncoder('gbk');
  const encodeText = (row: TextRow) => [
    ...bold(row.bold),
    ...double(row.double),
    ...toGbk(printable(row.text)),
    LF,
  ];
  const body = rows.flatMap((row) =>
    row.kind === 'text' ? encodeText(row) : encodeDots(pictureDots(row, widthMm)),
  );
  return Uint8Array.from([RESET, CHINESE_MODE, body, bold(), double(), FEED, CUT].flat());
}
