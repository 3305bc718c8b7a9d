export type Command =
  | { kind: 'character'; character: string; columns: 1 | 2 }
  | { kind: 'feed'; lines: number }
  | { kind: 'reset' }
  | { kind: 'bold'; on: boolean }
  | { kind: 'size'; wide: number; tall: number }
  | { kind: 'raster'; bytesPerRow: number; height: number; data: Buffer }
  | { kind: 'status'; query: number }
  | { kind: 'chinese' }
  | { kind: 'cut' };

interface Reading {
  command: Command;
  length: number;
}

const gbk = new TextDecoder('gbk');

/** By their first two bytes: each command's length, and what its third byte means. */
const FIXED_LENGTH: Record<string, [length: number, read: (n: number) => Command]> = {
  '1004': [3, (query) => ({ kind: 'status', query })],
  '1b40': [2, () => ({ kind: 'reset' })],
  '1b45': [3, (n) => ({ kind: 'bold', on: (n & 1) === 1 })],
  '1b64': [3, (lines) => ({ kind: 'feed', lines })],
  '1c26': [2, () => ({ kind: 'chinese' })],
  '1d21': [3, (n) => ({ kind: 'size', wide: (n >> 4) + 1, tall: (n & 7) + 1 })],
  '1d56': [4, () => ({ kind: 'cut' })],
};

const character = (text: string, columns: 1 | 2): Reading => ({
  command: { kind: 'character', character: text, columns },
  length: columns,
});

function readRaster(bytes: Buffer): Reading | null {
  if (bytes.length < 8) return null;
  const bytesPerRow = bytes.readUInt16LE(4);
  const height = bytes.readUInt16LE(6);
  const length = 8 + bytesPerRow * height;
  const data = bytes.subarray(8, length);
  return { command: { kind: 'raster', bytesPerRow, height, data }, length };
}

function readNext(bytes: Buffer): Reading | null {
  const first = bytes.readUInt8(0);
  if (first === 0x0a) return { command: { kind: 'feed', lines: 1 }, length: 1 };
  if (first >= 0x20 && first < 0x7f) return character(String.fromCharCode(first), 1);
  if (bytes.length < 2) return null;
  if (first > 0x80) return character(gbk.decode(bytes.subarray(0, 2)), 2);

  const name = bytes.toString('hex', 0, 2);
  if (name === '1d76') return readRaster(bytes);
  const known = FIXED_LENGTH[name];
  // Like a real printer, it prints rubbish for a command that it does not know.
  return known ? { command: known[1](bytes[2] ?? 0), length: known[0] } : character('\ufffd', 1);
}

/** Reads whole ESC/POS commands with their bytes, and stops before one that is still arriving. */
export function* readCommands(bytes: Buffer): Generator<{ command: Command; raw: Buffer }> {
  let rest = bytes;
  while (rest.length > 0) {
    const next = readNext(rest);
    if (!next || next.length > rest.length) return;
    yield { command: next.command, raw: rest.subarray(0, next.length) };
    rest = rest.subarray(next.length);
  }
}
