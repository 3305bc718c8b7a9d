import { Fault, readCell } from './cells';
import type { Sheet, SheetRow } from './files';
import type { Findings } from './findings';
import type { Entry, Field, Fields } from './kind';
import { headingsOf, type Layout } from './layout';
import { forEachPolitely } from './slices';

const SAMPLES = 5;

/** What reports print among and below their rows. */
const NOT_DATA =
  /^(?:[合总小共]\s*计|total)\s*(?:$|[:：\d])|^(?:制表人?|(?:制表|打印|导出)(?:时间|日期))\s*[:：]/i;

type MatchedField = Field & { field: string; column: number; read: (cell: string) => unknown };

const REMEMBERED_CELLS = 20_000;

/** Names, prices and days come again and again down a column, and are read once. */
function columnReader({ type }: Field) {
  const known = new Map<string, unknown>();
  return (cell: string) => {
    let value = known.get(cell);
    if (value !== undefined) return value;
    value = readCell(type, cell);
    if (known.size < REMEMBERED_CELLS) known.set(cell, value);
    return value;
  };
}

const matchedFields = (fields: Fields, { columns }: Layout): MatchedField[] =>
  columns.flatMap(({ field, column }) => {
    const declared = fields[field];
    return declared && column !== null
      ? { ...declared, field, column, read: columnReader(declared) }
      : [];
  });

function readRow(matched: MatchedField[], row: SheetRow, findings: Findings) {
  const { number, cells, merged } = row;
  const entry: Record<string, unknown> = { row: number };
  let [isEmpty, isSound] = [true, true];
  for (const { field, column, read, isTotal } of matched) {
    if (isTotal && merged?.includes(column)) continue;
    const cell = cells[column] ?? '';
    const value = read(cell);
    if (value === undefined) continue;
    isEmpty = false;
    entry[field] = value;
    if (value instanceof Fault) {
      findings.refuse(number, field, value.code, cell);
      isSound = false;
    }
  }
  return isSound && !isEmpty ? (entry as Entry<Fields>) : undefined;
}

/** The rows below the headings that can be read. The others are refused in `findings`. */
export async function readEntries(
  fields: Fields,
  sheet: Sheet,
  layout: Layout,
  findings: Findings,
) {
  const matched = matchedFields(fields, layout);
  const headings = headingsOf(sheet, layout.headerRow);
  const isDelimited = sheet.name === '' && headings.length > 0;
  const isData = ({ number, cells }: SheetRow) =>
    number > layout.headerRow &&
    !NOT_DATA.test(cells.find(Boolean) ?? '') &&
    !matched.every(({ column }) => cells[column] === headings[column]);

  const entries: Entry<Fields>[] = [];
  await forEachPolitely(sheet.rows, (row) => {
    if (!isData(row)) return;
    // A comma outside quotes, as in 2,999.00, has pushed every later cell into the wrong column.
    if (isDelimited && row.cells.length > headings.length) {
      return findings.refuse(row.number, '', 'extra_cells', row.cells.at(-1));
    }
    const entry = readRow(matched, row, findings);
    if (entry) entries.push(entry);
  });
  return entries;
}

export function samplesOf(fields: Fields, layout: Layout, entries: readonly Entry<Fields>[]) {
  const matched = matchedFields(fields, layout);
  return entries.slice(0, SAMPLES).map((entry) => ({
    row: entry.row,
    cells: matched.map(({ field, type }) => {
      const value = entry[field] as string | number | undefined;
      return value === undefined ? '' : (type.show?.(value) ?? String(value));
    }),
  }));
}
