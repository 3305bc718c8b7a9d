import type { Fen, ImportCounts, ImportPreview, RowFault, RowNote } from '@phone-retail/core';
import type { Fields } from './kind';

const SHOWN = 200;
const SUBJECT_LENGTH = 60;

export type Outcome = 'created' | 'updated' | 'unchanged';

const firstOf = <Remark extends { row: number }>(remarks: Remark[]) =>
  remarks.sort((a, b) => a.row - b.row).slice(0, SHOWN);

/** What a check has found out about a file's rows. */
export class Findings {
  private readonly outcomes = new Map<number, Outcome | 'refused'>();
  private readonly faults: ImportPreview['faults'] = [];
  private readonly notes: ImportPreview['notes'] = [];
  private readonly firstRows = new Map<string, number>();
  private readonly arriving = { qty: 0, totalCost: 0 };

  constructor(private readonly fields: Fields) {}

  /** A row that is refused stays so, and one that changes something is no longer unchanged. */
  expect(row: number, outcome: Outcome): void {
    if ((this.outcomes.get(row) ?? 'unchanged') === 'unchanged') this.outcomes.set(row, outcome);
  }

  expectStock(qty: number, unitCost: Fen): void {
    this.arriving.qty += qty;
    this.arriving.totalCost += qty * unitCost;
  }

  refuse(row: number, field: string, code: RowFault, subject = ''): void {
    this.outcomes.set(row, 'refused');
    this.faults.push({ code, ...this.remark(row, field, subject) });
  }

  note(row: number, field: string, code: RowNote, subject: string): void {
    this.notes.push({ code, ...this.remark(row, field, subject) });
  }

  /** Refuses the row if an earlier one gave the same key. */
  isRepeat(row: number, field: string, key: string): boolean {
    const first = this.firstRows.get(key);
    if (first === undefined) this.firstRows.set(key, row);
    else this.refuse(row, field, 'repeated', String(first));
    return first !== undefined;
  }

  counts(): ImportCounts {
    const counts = { created: 0, updated: 0, unchanged: 0, refused: 0, ...this.arriving };
    for (const outcome of this.outcomes.values()) counts[outcome]++;
    return counts;
  }

  remarks(): Pick<ImportPreview, 'faults' | 'notes' | 'noted'> {
    return { faults: firstOf(this.faults), notes: firstOf(this.notes), noted: this.notes.length };
  }

  private remark(row: number, field: string, subject: string) {
    const heading = this.fields[field]?.names[0] ?? '';
    return { row, heading, subject: subject.slice(0, SUBJECT_LENGTH) };
  }
}
