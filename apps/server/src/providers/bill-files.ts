import { BILL_LIMITS, parseYuan, Problem, type Fen } from '@phone-retail/core';
import { parse } from 'csv-parse/sync';
import { Unzip, UnzipInflate } from 'fflate';
import { isUtf8 } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';
import type { BillLine, ProviderBill } from './bills';

/** How one provider writes its bill. */
export interface BillFormat {
  /** A column that only this provider's list of trades has. */
  telltale: string;
  read(table: BillTable): Promise<ProviderBill>;
}

/** A file's rows, cut at its header. */
export interface BillTable {
  above: string[][];
  header: string[];
  below: string[][];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// A slice inflates to at most a thousand times its size before the limit is looked at.
const ZIP_SLICE_BYTES = 8192;
const MAX_ZIP_FILES = 200;
const HEADER_WITHIN_ROWS = 20;
const MAX_ROWS = BILL_LIMITS.lines + 2 * HEADER_WITHIN_ROWS;
const MAX_ROW_LENGTH = 10_000;
const ROWS_PER_SLICE = 200;

/** Works through a long bill bit by bit, and lets waiting requests run in between. */
export async function mapSlices<Row, Result>(
  rows: readonly Row[],
  read: (slice: Row[]) => Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    if (start > 0) await setImmediate();
    results.push(...read(rows.slice(start, start + ROWS_PER_SLICE)));
  }
  return results;
}

/** Counts what really comes out, since an archive can understate its sizes. */
function unzipCsvFiles(archive: Buffer): Buffer[] {
  const files: Uint8Array[][] = [];
  let size = 0;
  const unzip = new Unzip((file) => {
    if (!/\.csv$/i.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    files.push(chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < archive.length; start += ZIP_SLICE_BYTES) {
    const end = start + ZIP_SLICE_BYTES;
    try {
      unzip.push(archive.subarray(start, end), end >= archive.length);
    } catch {
      throw new Problem('bill_incomplete');
    }
    if (size > BILL_LIMITS.textBytes || files.length > MAX_ZIP_FILES)
      throw new Problem('bill_too_large');
  }
  return files.map((chunks) => Buffer.concat(chunks));
}

/** Each slice is parsed alone: the parser is ten times slower on rows not as wide as its first. */
function parseLines(lines: string[]): string[][] {
  try {
    const rows = parse(lines.join('\n'), { relax_column_count: true, relax_quotes: true });
    return rows.filter((cells) => cells.some((cell) => cell.trim() !== ''));
  } catch {
    throw new Problem('bill_incomplete');
  }
}

/** WeChat writes UTF-8 and Alipay GBK, and Excel saves either as either. */
async function rowsOf(file: Buffer, format: BillFormat): Promise<string[][]> {
  const text = new TextDecoder(isUtf8(file) ? 'utf-8' : 'gb18030').decode(file);
  if (!text.includes(format.telltale)) return [];
  const lines = text.split(/[\r\n]+/, MAX_ROWS);
  if (lines.length === MAX_ROWS) throw new Problem('bill_too_large');
  if (lines.some(({ length }) => length > MAX_ROW_LENGTH)) throw new Problem('bill_incomplete');
  return mapSlices(lines, parseLines);
}

/** Both providers pad cells, with a backtick or a tab, to keep Excel from rounding long numbers. */
export const unpad = (cell = ''): string => cell.trim().replace(/^`/, '').trim();

/** Reads a CSV file, or those in a zip. Null if none of them is in this format. */
export async function readBillAs(format: BillFormat, bytes: Buffer): Promise<ProviderBill | null> {
  const files = bytes.subarray(0, 4).equals(ZIP_SIGNATURE) ? unzipCsvFiles(bytes) : [bytes];
  const parts: ProviderBill[] = [];
  for (const file of files) {
    const rows = await rowsOf(file, format);
    const heads = rows
      .slice(0, HEADER_WITHIN_ROWS)
      .map((cells) => cells.map((cell) => unpad(cell).normalize('NFKC')));
    const at = heads.findIndex((cells) => cells.includes(format.telltale));
    const header = heads[at];
    if (header)
      parts.push(
        await format.read({ above: rows.slice(0, at), header, below: rows.slice(at + 1) }),
      );
  }
  if (parts.length === 0) return null;

  const holders = new Set(parts.flatMap(({ holder }) => holder ?? []));
  if (holders.size > 1) throw new Problem('bill_of_another_merchant');
  const lines = parts.flatMap((part) => part.lines);
  if (lines.length > BILL_LIMITS.lines) throw new Problem('bill_too_large');
  return { holder: [...holders][0] ?? null, lines };
}

/** Finds a column by any of the names that it has had, and gives a way to read it. */
export function columnOf(header: readonly string[], ...names: string[]) {
  const name = names.find((candidate) => header.includes(candidate));
  if (!name) throw new Problem('bill_column_missing', { subject: names[0] });
  const index = header.indexOf(name);

  const text = (cells: readonly string[]) => unpad(cells[index]);
  const refuse = (cells: readonly string[]): never => {
    throw new Problem('bill_cell_unreadable', { subject: `${name}: ${text(cells).slice(0, 40)}` });
  };
  return {
    text,
    refuse,
    /** Without its sign, on which the providers and their layouts disagree. */
    fen: (cells: readonly string[]): Fen => unsignedFen(text(cells)) ?? refuse(cells),
    instant: (cells: readonly string[]): string => beijingInstant(text(cells)) ?? refuse(cells),
    /** Null for the blank or the 0 that stands for no number. */
    number(cells: readonly string[]): string | null {
      const value = text(cells);
      if (ROUNDED.test(value)) throw new Problem('bill_numbers_rounded', { subject: name });
      if (!/^[^\p{Cc}]{0,128}$/u.test(value)) refuse(cells);
      return value === '' || value === '0' ? null : value;
    },
  };
}

/** What Excel makes of a long number: 4.2E+27. */
const ROUNDED = /^\d(\.\d+)?E\+\d+$/i;

/** WeChat writes fees with five decimals, the last three of them zeros. */
const unsignedFen = (yuan: string): Fen | null =>
  yuan === '' ? 0 : parseYuan(yuan.replace(/^-/, '').replace(/(\.\d\d)0+$/, '$1'));

// Excel saves "2027-01-05 09:03:27" as "2027/1/5 9:03".
const TIME = /^(20\d\d)[-/](\d\d?)[-/](\d\d?) +(\d\d?):(\d\d)(?::(\d\d))?$/;

export function beijingInstant(text: string): string | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, year, ...rest] = match as (string | undefined)[];
  const [month, day, hour, minute, second] = rest.map((part = '0') => part.padStart(2, '0'));
  const instant = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}+08:00`);
  return Number.isNaN(instant) ? null : new Date(instant).toISOString();
}

/** Gives a line's unsigned amounts the sign of its kind. */
export function signedAmounts(
  kind: BillLine['kind'],
  { amount, settled, fee }: Record<'amount' | 'settled' | 'fee', Fen>,
): Pick<BillLine, 'amount' | 'fee' | 'discount'> {
  const signed = (fen: Fen) => (kind === 'refund' ? 0 - fen : fen);
  return { amount: signed(amount), fee: signed(fee), discount: signed(amount - settled) };
}
