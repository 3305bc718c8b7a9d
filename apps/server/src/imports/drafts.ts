import { DAY, DONE, Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import {
  after,
  anyOf,
  found,
  newestFirst,
  newId,
  readPage,
  runWork,
  type Chore,
  type Command,
  type Preparation,
} from '../platform';
import { check, fieldsOpenTo } from './check';
import { readSheets, type Sheet } from './files';
import { KINDS } from './kinds';
import { chooseSheet } from './layout';
import {
  importById,
  loadSheet,
  lockOwnImport,
  previewOf,
  requireKind,
  runOf,
  seal,
  storeSheets,
  updateImport,
} from './records';
import type { ImportRow } from './tables';

type Upload = ParsedInputOf<Api['createImport']>;

const DRAFTS_KEPT_FOR = DAY;

/** A preview quotes the file, which may hold prices that other importers have no right to see. */
function withPreview(command: Command, record: ImportRow) {
  const isOwnDraft = record.status === 'draft' && record.createdBy === command.actor.userId;
  return { ...record, preview: isOwnDraft ? previewOf(command, record) : null };
}

export async function lockDraft(command: Command, importId: string): Promise<ImportRow> {
  const record = await lockOwnImport(command, importId);
  if (record.status !== 'draft') throw new Problem('import_closed');
  return record;
}

export function readUpload(preparation: Preparation, { kind, base64 }: Upload): Promise<Sheet[]> {
  requireKind(preparation, kind);
  return readSheets(Buffer.from(base64, 'base64'));
}

export async function createImport(command: Command, upload: Upload, sheets: Sheet[]) {
  const { kind, storeId, fileName, partyId = null } = upload;
  const heading = { id: newId(), kind, storeId, partyId, fileName };
  const sheet = chooseSheet(fieldsOpenTo(command.actor, KINDS[kind]), sheets);
  const run = runOf(command, heading);
  const { preview, counts, fingerprint } = await check(command, run, kind, found(sheets[sheet]), {
    sheet,
  });

  const record: ImportRow = {
    ...heading,
    status: 'draft',
    failure: null,
    percent: 0,
    counts,
    fingerprint,
    preview: seal(command, { ...preview, sheets: sheets.map(({ name }) => name) }),
    undo: null,
    createdBy: command.actor.userId,
    createdAt: command.now,
  };
  command.db.insert('imports', [record]);
  await storeSheets(command, record.id, sheets);
  command.changed('imports', record.id, storeId);
  return withPreview(command, record);
}

export async function layOutImport(command: Command, input: ParsedInputOf<Api['layOutImport']>) {
  const draft = await lockDraft(command, input.importId);
  const { sheets, sheet: shown } = previewOf(command, draft);
  const said = { ...input, sheet: input.sheet ?? shown };
  const sheet = await loadSheet(command, draft.id, sheets, said.sheet);
  const { preview, counts, fingerprint } = await check(
    command,
    runOf(command, draft),
    draft.kind,
    sheet,
    said,
  );
  const changes = {
    counts,
    fingerprint,
    failure: null,
    preview: seal(command, { ...preview, sheets }),
  };
  return withPreview(command, updateImport(command, draft, changes));
}

export async function discardImport(command: Command, { importId }: { importId: string }) {
  const { id, storeId } = await lockDraft(command, importId);
  command.db.send(command.db.remove('imports').where('id', '=', id));
  command.changed('imports', id, storeId);
  return DONE;
}

export async function getImport(command: Command, { importId }: { importId: string }) {
  const record = found(await importById(command, importId).executeTakeFirst());
  command.stores.require(record.storeId);
  return withPreview(command, record);
}

export function listImports(
  { db, stores, actor }: Command,
  page: ParsedInputOf<Api['listImports']>,
) {
  const visible = db
    .from('imports')
    .select(['id', 'kind', 'storeId', 'fileName', 'status', 'failure', 'percent', 'counts'])
    .select(['partyId', 'createdBy', 'createdAt'])
    .where('storeId', '=', anyOf(stores.covering()))
    .where((eb) => eb('status', '<>', 'draft').or('createdBy', '=', actor.userId));
  return readPage(visible, newestFirst('createdAt'), page);
}

export const forgetOldDrafts: Chore = (services, companyId) =>
  runWork(services, companyId, async (work) => {
    const forgotten = await work.db
      .remove('imports')
      .where('status', '=', 'draft')
      .where('createdAt', '<', after(work.now, -DRAFTS_KEPT_FOR))
      .returning(['id', 'storeId'])
      .execute();
    for (const { id, storeId } of forgotten) work.changed('imports', id, storeId);
  });
