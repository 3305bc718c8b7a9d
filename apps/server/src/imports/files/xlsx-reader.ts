import { IMPORT_LIMITS, Problem } from '@phone-retail/core';
import { posix } from 'node:path';
import { Allowance, columnOf, tooLarge, type Sheet } from './sheet';
import { lookOf, numberText, type NumberLook } from './xlsx-numbers';
import { openParts, type WalkPart, type XmlVisitor } from './xlsx-parts';

const MAX_SHEETS = 100;

/** What the cells of every sheet refer to. */
interface Workbook {
  strings: string[];
  looks: NumberLook[];
  from1904: boolean;
}

/** A workbook spells the characters that XML cannot hold as _x000D_. */
const unescaped = (text: string) =>
  text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Joins the differently styled runs of one string, without the pinyin set above them. */
class Runs {
  private text = '';
  private isPhonetic = false;

  open(tag: string): void {
    if (tag === 'rPh') this.isPhonetic = true;
  }

  close(tag: string, text: string): void {
    if (tag === 'rPh') this.isPhonetic = false;
    if (tag === 't' && !this.isPhonetic) this.text += text;
  }

  take(): string {
    const { text } = this;
    this.text = '';
    return unescaped(text).trim();
  }
}

async function readContents(walk: WalkPart) {
  const paths = new Map<string | undefined, string>();
  await walk('xl/_rels/workbook.xml.rels', {
    open(_tag, { Id, Type = '', Target }) {
      const path = Target && posix.resolve('/xl', Target).slice(1);
      if (path) paths.set(Id, path).set(posix.basename(Type), path);
    },
  });

  const sheets: { name: string; path: string }[] = [];
  let from1904 = false;
  await walk('xl/workbook.xml', {
    open(tag, { name = '', state = 'visible', date1904 = '', ...others }) {
      if (tag === 'workbookPr') from1904 ||= ['1', 'true'].includes(date1904);
      if (tag !== 'sheet' || state !== 'visible') return;
      const id = Object.entries(others).find(([attribute]) => attribute.endsWith(':id'))?.[1];
      if (sheets.push({ name, path: paths.get(id) ?? '' }) > MAX_SHEETS) throw tooLarge();
    },
  });
  return {
    sheets,
    from1904,
    stringsPath: paths.get('sharedStrings') ?? 'xl/sharedStrings.xml',
    stylesPath: paths.get('styles') ?? 'xl/styles.xml',
  };
}

async function readStrings(walk: WalkPart, path: string): Promise<string[]> {
  const strings: string[] = [];
  const runs = new Runs();
  await walk(path, {
    open: (tag) => runs.open(tag),
    close(tag, text) {
      runs.close(tag, text);
      if (tag === 'si' && strings.push(runs.take()) > IMPORT_LIMITS.cells) throw tooLarge();
    },
  });
  return strings;
}

async function readLooks(walk: WalkPart, path: string): Promise<NumberLook[]> {
  const codes = new Map<string | undefined, string | undefined>();
  const looks: NumberLook[] = [];
  let inCellStyles = false;
  await walk(path, {
    open(tag, { numFmtId, formatCode }) {
      if (tag === 'numFmt') codes.set(numFmtId, formatCode);
      if (tag === 'cellXfs') inCellStyles = true;
      if (tag === 'xf' && inCellStyles) looks.push(lookOf(Number(numFmtId), codes.get(numFmtId)));
    },
    close: (tag) => void (inCellStyles &&= tag !== 'cellXfs'),
  });
  return looks;
}

function cellText(book: Workbook, type: string, style: number, stored: string): string {
  if (type === 'n') return numberText(stored, book.looks[style], book.from1904);
  if (type === 's') return stored && (book.strings[Number(stored)] ?? '#REF!');
  if (type === 'b') return stored && (stored === '1' ? 'TRUE' : 'FALSE');
  return unescaped(stored).trim();
}

/** The place of the first row that has at least this number. */
function findRow({ rows }: Sheet, number: number): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.number ?? 0) < number) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A cell merged downward speaks for each of its rows, as a product does for its IMEIs. */
function fillMerged(sheet: Sheet, range: string, allowance: Allowance): void {
  const [top = 0, bottom = 0] = range.match(/\d+/g)?.map(Number) ?? [];
  const column = columnOf(range);
  const rows = sheet.rows.slice(findRow(sheet, top), findRow(sheet, bottom + 1));
  allowance.spendCells(rows.length);
  const value = rows[0]?.number === top && rows[0].cells[column];
  if (!value || rows.length < 2) return;
  for (const row of rows) {
    (row.merged ??= []).push(column);
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = value;
  }
}

function sheetFiller(sheet: Sheet, book: Workbook, allowance: Allowance): XmlVisitor {
  const runs = new Runs();
  let cells: string[] = [];
  let rowNumber = 0;
  let cell = { column: -1, type: 'n', style: 0, stored: '' };

  function keepCell() {
    const { column, type, style, stored } = cell;
    const text = runs.take() || cellText(book, type, style, stored);
    if (text === '') return;
    if (column > IMPORT_LIMITS.columns) throw tooLarge();
    while (cells.length < column) cells.push('');
    cells[column] = text;
  }

  return {
    open(tag, { r, t = 'n', s, ref }) {
      if (tag === 'c') {
        cell = {
          column: r ? columnOf(r) : cell.column + 1,
          type: t,
          style: Number(s ?? 0),
          stored: '',
        };
      } else if (tag === 'row') {
        rowNumber = Number(r) || rowNumber + 1;
        cells = [];
        cell.column = -1;
      } else if (tag === 'mergeCell') fillMerged(sheet, ref ?? '', allowance);
      else runs.open(tag);
    },
    close(tag, text) {
      if (tag === 'v') cell.stored = text;
      else if (tag === 'c') keepCell();
      else if (tag === 'row') allowance.keep(sheet, rowNumber, cells);
      else runs.close(tag, text);
    },
  };
}

/** The visible sheets, every cell as text. It is read as it is unzipped, between other requests. */
export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  const walk = await openParts(file);
  const { sheets, from1904, stringsPath, stylesPath } = await readContents(walk);
  if (sheets.length === 0) throw new Problem('import_unreadable');
  const strings = await readStrings(walk, stringsPath);
  const book = { strings, looks: await readLooks(walk, stylesPath), from1904 };

  const allowance = new Allowance();
  const read: Sheet[] = [];
  for (const { name, path } of sheets) {
    const sheet: Sheet = { name, rows: [] };
    await walk(path, sheetFiller(sheet, book, allowance));
    read.push(sheet);
  }
  return read;
}
