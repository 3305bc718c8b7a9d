import { Problem, type ImportLayout, type ImportPreview } from '@phone-retail/core';
import { columnLetter, type Sheet, type SheetRow } from './files';
import type { Fields } from './kind';

const HEADINGS_WITHIN = 30;
const SHOWN_LENGTH = 60;

export type Layout = Pick<ImportPreview, 'sheet' | 'headerRow' | 'columns'>;

const folded = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** "*零售价（元）" is 零售价, but "IMEI(2)" is IMEI2 before it is IMEI. */
function spellingsOf(cell: string) {
  const heading = cell.slice(0, SHOWN_LENGTH);
  return { whole: folded(heading), bare: folded(heading.replace(/[(（【[].*/s, '')) };
}

/** Gives each field the column that has its likeliest name, and no column to two fields. */
export function matchColumns(fields: Fields, headings: readonly string[]): Layout['columns'] {
  const spellings = headings.map(spellingsOf);
  const candidates = Object.entries(fields).flatMap(([field, { names }]) =>
    names
      .map(folded)
      .flatMap((name, rank) =>
        spellings.flatMap(({ whole, bare }, column) =>
          name === whole || name === bare
            ? { field, column, rank, loose: Number(name !== whole) }
            : [],
        ),
      ),
  );
  candidates.sort((a, b) => a.rank - b.rank || a.loose - b.loose);

  const exactly = new Set(candidates.filter(({ loose }) => !loose).map(({ column }) => column));
  const chosen = new Map<string, number>();
  for (const { field, column, loose } of candidates) {
    const isFree = !chosen.has(field) && ![...chosen.values()].includes(column);
    if (isFree && !(loose && exactly.has(column))) chosen.set(field, column);
  }
  return Object.entries(fields).map(([field, { names }]) => ({
    field,
    heading: names[0],
    column: chosen.get(field) ?? null,
  }));
}

/** The first of those with the highest score. */
function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

const knownHeadings = (fields: Fields, row: SheetRow | undefined) =>
  matchColumns(fields, row?.cells ?? []).filter(({ column }) => column !== null).length;

/** The row with the most known headings. Where none is known, a title is narrower than the table. */
function findHeadings(fields: Fields, { rows }: Sheet): SheetRow | undefined {
  const top = rows.slice(0, HEADINGS_WITHIN);
  const known = best(top, (row) => knownHeadings(fields, row));
  if (knownHeadings(fields, known) > 0) return known;
  return best(top, ({ cells }) => cells.filter(Boolean).length);
}

export const chooseSheet = (fields: Fields, sheets: readonly Sheet[]): number =>
  best([...sheets.entries()], ([, sheet]) =>
    knownHeadings(fields, findHeadings(fields, sheet)),
  )?.[0] ?? 0;

export const headingsOf = ({ rows }: Sheet, headerRow: number): string[] =>
  rows.slice(0, HEADINGS_WITHIN).find(({ number }) => number === headerRow)?.cells ?? [];

/** What the user has said of a sheet, with the rest worked out. */
export function layOut(fields: Fields, sheet: Sheet, said: ImportLayout): Layout {
  const headerRow = said.headerRow ?? findHeadings(fields, sheet)?.number ?? 0;
  const columns = matchColumns(fields, headingsOf(sheet, headerRow));
  if (said.columns) {
    for (const each of columns) {
      each.column = said.columns.find(({ field }) => field === each.field)?.column ?? null;
    }
  }
  const top = sheet.rows.slice(0, HEADINGS_WITHIN).map(({ number }) => number);
  if (![0, ...top].includes(headerRow)) throw new Problem('invalid_input', { field: 'headerRow' });
  return { sheet: said.sheet ?? 0, headerRow, columns };
}

/** What the user needs to see of a sheet to correct its layout. */
export function describeSheet(sheet: Sheet, headerRow: number) {
  const top = sheet.rows.slice(0, HEADINGS_WITHIN);
  const headings = headingsOf(sheet, headerRow);
  const below = top.filter(({ number }) => number > headerRow);
  const width = Math.max(headings.length, ...below.map(({ cells }) => cells.length));
  const short = (text = '') => text.slice(0, SHOWN_LENGTH);
  return {
    topRows: top.map(({ number, cells }) => ({
      row: number,
      text: short(cells.filter(Boolean).join(' · ')),
    })),
    fileColumns: Array.from({ length: width }, (_, column) => ({
      letter: columnLetter(column),
      heading: short(headings[column]),
      sample: short(below.find(({ cells }) => cells[column])?.cells[column]),
    })),
  };
}
