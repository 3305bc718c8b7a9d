import { IMPORT_LIMITS, isProblem, Problem } from '@phone-retail/core';
import { readCsv } from './csv-reader';
import { tooLarge, type Sheet } from './sheet';
import { readXlsx } from './xlsx-reader';

export { columnLetter, type Sheet, type SheetRow } from './sheet';
export { writeXlsx, type CellValue, type SheetColumn } from './xlsx-writer';

const ZIP = '504b0304';
/** The container of an old .xls, of WPS's .et, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

function damaged(error: unknown): never {
  throw isProblem(error) ? error : new Problem('import_unreadable');
}

/** The sheets that hold something. The file's first bytes say what it is, whatever its name. */
export async function readSheets(file: Buffer): Promise<Sheet[]> {
  if (file.length > IMPORT_LIMITS.fileBytes) throw tooLarge();
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw new Problem('import_old_excel');

  const sheets = signature === ZIP ? await readXlsx(file).catch(damaged) : [await readCsv(file)];
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Problem('import_empty');
  return filled;
}
