import { Buffer } from 'node:buffer';
// Not the global one, which Expo replaces with a decoder for UTF-8 alone.
import { TextDecoder } from 'node:util';
import jsQR from 'jsqr';
// The parser alone: the package's index loads a native USB driver.
import Parser from 'npos/lib/parser/index.js';

export interface PrintedBitmap {
  width: number;
  height: number;
  /** A string for each row of dots, with 1 for black. Cropped to the ink. */
  rows: string[];
}

export interface ReadBack {
  text: string;
  /** What the first QR code says. */
  qr: string | null;
  /** Every picture, QR codes included, from the top. */
  bitmaps: PrintedBitmap[];
  /** Every command's name, such as `ESC @`. */
  commands: string[];
}

function rasterRows(command: Buffer): string[] {
  const stride = command.readUInt16LE(4);
  return Array.from({ length: command.readUInt16LE(6) }, (_, y) => {
    const row = command.subarray(8 + y * stride, 8 + (y + 1) * stride);
    return Array.from(row, (byte) => byte.toString(2).padStart(8, '0')).join('');
  });
}

function crop(picture: string[]): PrintedBitmap {
  const hasInk = (row: string) => row.includes('1');
  const inked = picture.filter(hasInk);
  if (inked.length === 0) return { width: 0, height: 0, rows: [] };
  const left = Math.min(...inked.map((row) => row.indexOf('1')));
  const right = Math.max(...inked.map((row) => row.lastIndexOf('1'))) + 1;
  const rows = picture
    .slice(picture.findIndex(hasInk), picture.findLastIndex(hasInk) + 1)
    .map((row) => row.slice(left, right));
  return { width: right - left, height: rows.length, rows };
}

function scan(picture: string[]): string | undefined {
  const dots = picture.join('');
  const rgba = new Uint8ClampedArray(dots.length * 4).map((_, at) =>
    dots[at >> 2] === '1' ? 0 : 255,
  );
  return jsQR(rgba, dots.length / picture.length, picture.length)?.data;
}

/** Reads a print job with other people's ESC/POS parser and QR decoder. Throws on bad bytes. */
export function readBack(bytes: Uint8Array): ReadBack {
  const raw = Buffer.from(bytes);
  const { error, tree } = new Parser().analyze(raw);
  if (error) throw error;

  const gbk = new TextDecoder('gbk', { fatal: true });
  const commands: string[] = [];
  const pictures: string[][] = [];
  let text = '';
  let previous = '';
  for (const node of tree) {
    const name = `${node.ascii} ${node.fn ?? ''}`.trim();
    const body = raw.subarray(node.offset, node.offset + node.length);
    if (name === 'STX') text += gbk.decode(body);
    else commands.push(name);
    if (name === 'GS v0') {
      // Bands that follow each other are one picture on paper.
      if (previous !== name) pictures.push([]);
      pictures.at(-1)?.push(...rasterRows(body));
    }
    previous = name;
  }

  const qr = pictures.map(scan).find((content) => content !== undefined) ?? null;
  return { text, qr, bitmaps: pictures.map(crop), commands };
}
