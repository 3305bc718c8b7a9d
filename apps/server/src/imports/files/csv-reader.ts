import { Problem } from '@phone-retail/core';
import { CsvError, parse } from 'csv-parse';
import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { Allowance, tooLarge, type Sheet } from './sheet';

const PIECE_BYTES = 32 * 1024;
const MAX_ROW_BYTES = 256 * 1024;

/** Excel in China saves "CSV" as GBK, "CSV UTF-8" as it says, and "Unicode text" as UTF-16. */
function encodingOf(file: Buffer): string {
  if (file[0] === 0xff && file[1] === 0xfe) return 'utf-16le';
  if (file[0] === 0xfe && file[1] === 0xff) return 'utf-16be';
  return isUtf8(file) ? 'utf-8' : 'gb18030';
}

/** The one found on the most lines, and then the most often, outside quotes. */
function delimiterOf(start: string): string {
  const lines = start.replace(/"[^"]*"/g, '').split(/[\r\n]+/, 50);
  const ranked = [',', '\t', ';', '|'].map((delimiter) => ({
    delimiter,
    lines: lines.filter((line) => line.includes(delimiter)).length,
    uses: lines.join('').split(delimiter).length,
  }));
  ranked.sort((a, b) => b.lines - a.lines || b.uses - a.uses);
  return ranked[0]?.delimiter ?? ',';
}

async function* textOf(file: Buffer, encoding: string) {
  const decoder = new TextDecoder(encoding);
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    yield decoder.decode(file.subarray(start, start + PIECE_BYTES), { stream: true });
    await setImmediate();
  }
  yield decoder.decode();
}

export async function readCsv(file: Buffer): Promise<Sheet> {
  const encoding = encodingOf(file);
  const start = new TextDecoder(encoding).decode(file.subarray(0, PIECE_BYTES));
  // Many programs export a web page or XML under the name .xls.
  if (start.trimStart().startsWith('<')) throw new Problem('import_old_excel');
  if (start.includes('\0')) throw new Problem('import_unreadable');

  const sheet: Sheet = { name: '', rows: [] };
  const allowance = new Allowance();
  const parser = parse({
    delimiter: delimiterOf(start),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    max_record_size: MAX_ROW_BYTES,
    on_record(cells, { records, empty_lines: emptyLines }) {
      allowance.keep(
        sheet,
        records + emptyLines,
        cells.map((cell) => cell.trim()),
      );
      return null;
    },
  });
  try {
    await pipeline(textOf(file, encoding), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE' && sheet.rows.length === 0) throw tooLarge();
    const row = parser.info.records + parser.info.empty_lines + 1;
    throw new Problem('import_open_quote', { subject: String(row) });
  }
  return sheet;
}
