import { can, Problem, type ImportKind, type ImportPreview } from '@phone-retail/core';
import { found, type Command, type Work } from '../platform';
import type { Sheet, SheetRow } from './files';
import type { Run } from './kind';
import { KINDS } from './kinds';
import { inSlices } from './slices';
import type { ImportRow } from './tables';

const FORMAT = 1;

export const seal = ({ services, companyId }: Work, value: unknown): Buffer =>
  services.vault.seal(companyId, { format: FORMAT, value });

export const unseal = ({ services, companyId }: Work, sealed: Buffer): unknown =>
  (services.vault.open(companyId, sealed) as { value: unknown }).value;

export function previewOf(work: Work, { status, preview }: ImportRow): ImportPreview {
  if (!preview || !['draft', 'running'].includes(status)) throw new Problem('import_closed');
  return unseal(work, preview) as ImportPreview;
}

export function requireKind({ actor }: Pick<Command, 'actor'>, kind: ImportKind): void {
  const { permission } = KINDS[kind];
  if (permission && !can(actor, permission)) throw new Problem('forbidden');
}

export const importById = ({ db }: Work, id: string) =>
  db.from('imports').selectAll().where('id', '=', id);

export async function lockOwnImport(command: Command, id: string): Promise<ImportRow> {
  const record = found(await importById(command, id).forUpdate().executeTakeFirst());
  command.stores.require(record.storeId);
  requireKind(command, record.kind);
  return record;
}

export function updateImport(
  work: Work,
  record: ImportRow,
  changes: Partial<ImportRow>,
): ImportRow {
  work.db.send(work.db.update('imports').set(changes).where('id', '=', record.id));
  work.changed('imports', record.id, record.storeId);
  return { ...record, ...changes };
}

export function runOf(
  { actor }: Command,
  record: Pick<ImportRow, 'id' | 'fileName' | 'storeId' | 'partyId'>,
): Run {
  const { userId, storeIds, timeZone, permissions } = actor;
  const { id: importId, fileName, storeId, partyId } = record;
  return { importId, fileName, storeId, partyId, userId, storeIds, timeZone, permissions };
}

export async function storeSheets(work: Work, importId: string, sheets: readonly Sheet[]) {
  for (const [sheet, { rows }] of sheets.entries()) {
    let position = 0;
    for await (const slice of inSlices(rows)) {
      work.db.insert('importSlices', [
        { importId, sheet, position: position++, sealed: seal(work, slice) },
      ]);
    }
  }
}

export async function loadSheet(
  work: Work,
  importId: string,
  names: readonly string[],
  index: number,
) {
  const sheet: Sheet = { name: found(names[index]), rows: [] };
  const stored = work.db
    .from('importSlices')
    .select('sealed')
    .where('importId', '=', importId)
    .where('sheet', '=', index);
  for (let position = 0; ; position++) {
    const slice = await stored.where('position', '=', position).executeTakeFirst();
    if (!slice) return sheet;
    sheet.rows.push(...(unseal(work, slice.sealed) as SheetRow[]));
  }
}
