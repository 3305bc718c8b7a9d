import { IMPORT_LIMITS, Problem } from '@phone-retail/core';

export interface SheetRow {
  /** As Excel numbers it. */
  number: number;
  cells: string[];
  /** The columns whose cell spans several rows. Each of those rows has its value. */
  merged?: number[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Only those that hold something. */
  rows: SheetRow[];
}

export const EXCEL_ROWS = 1_048_576;

export const tooLarge = () => new Problem('import_too_large');

/** Counts a file's contents while it is being read, so that a refusal comes at the limit. */
export class Allowance {
  private rows = 0;
  private cells = 0;

  /** Adds a row to a sheet, less its empty end, unless all of it is empty. */
  keep(sheet: Sheet, number: number, cells: string[]): void {
    const width = cells.findLastIndex(Boolean) + 1;
    if (number > EXCEL_ROWS || width > IMPORT_LIMITS.columns) throw tooLarge();
    if (width === 0) return;
    this.spendCells(width);
    // Room for the title and headings above a full count of rows.
    if (++this.rows > IMPORT_LIMITS.rows + 100) throw tooLarge();
    sheet.rows.push({ number, cells: cells.slice(0, width) });
  }

  spendCells(count: number): void {
    this.cells += count;
    if (this.cells > IMPORT_LIMITS.cells) throw tooLarge();
  }
}

/** A for 0, AA for 26. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}

/** The column of an address such as AB12, from 0. */
export function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) {
    column = column * 26 + address.charCodeAt(at) - 64;
  }
  return column - 1;
}
