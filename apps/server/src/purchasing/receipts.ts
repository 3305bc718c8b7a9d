import {
  codeSpellings,
  MAX_FEN,
  normalizeCode,
  Problem,
  sum,
  type Api,
  type ParsedInputOf,
  type ReceiptCorrection,
} from '@phone-retail/core';
import { sql } from 'kysely';
import {
  anyOf,
  BY_ID,
  found,
  newestFirst,
  newId,
  randomCode,
  readPage,
  type Command,
  type Work,
} from '../platform';
import { debtFor, owe } from './payables';
import { readSupplier } from './suppliers';
import type { LineRow, ReceiptRow } from './tables';

export type ReceiptHeading = Pick<ReceiptRow, 'kind' | 'storeId' | 'receivedBy'> & {
  id?: string | undefined;
  supplierId?: string | null | undefined;
  note?: string | undefined;
};

/** Who puts a receipt right, and why. */
export interface Corrector {
  userId: string;
  reason: string;
}

const NUMBER_PREFIXES = { purchase: 'RK', opening: 'QC', return: 'CT', trade_in: 'RK' };

export const totalsOf = (lines: readonly Pick<LineRow, 'qty' | 'unitCost'>[]) => ({
  qty: sum(lines.map(({ qty }) => qty)),
  totalCost: sum(lines.map(({ qty, unitCost }) => qty * unitCost)),
});

/** Stores a receipt's heading. Its lines and goods follow, and then `closeReceipt`. */
export async function openReceipt(
  work: Work,
  heading: ReceiptHeading,
  totals: ReturnType<typeof totalsOf>,
) {
  if (totals.totalCost > MAX_FEN) throw new Problem('amount_too_large');
  const { kind, storeId, receivedBy, id = newId(), supplierId = null, note = '' } = heading;
  const supplierName = supplierId && (await readSupplier(work, supplierId)).name;
  const receipt: ReceiptRow = {
    id,
    number: NUMBER_PREFIXES[kind] + randomCode(7),
    kind,
    storeId,
    supplierId,
    receivedBy,
    note,
    ...totals,
    createdAt: work.now,
    reversedAt: null,
  };
  work.db.insert('stockReceipts', [receipt]);
  work.changed('receipts', id, storeId);
  return { ...receipt, supplierName };
}

/** Apart from `openReceipt`, since a balance is locked after the goods. */
export function closeReceipt(work: Work, receipt: ReceiptRow): void {
  if (receipt.kind === 'trade_in') return;
  const entry = { kind: receipt.kind, recordedBy: receipt.receivedBy, note: receipt.note };
  owe(work, debtFor(receipt, receipt.totalCost, entry));
}

export const lockReceipt = async ({ db }: Work, id: string): Promise<ReceiptRow> =>
  found(
    await db.from('stockReceipts').selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),
  );

export function updateReceipt(work: Work, receipt: ReceiptRow, changes: Partial<ReceiptRow>): void {
  work.db.send(work.db.update('stockReceipts').set(changes).where('id', '=', receipt.id));
  work.changed('receipts', receipt.id, receipt.storeId);
}

export const linesOf = ({ db }: Work, receiptId: string) =>
  db.from('stockReceiptLines').where('receiptId', '=', receiptId);

export type Change = Pick<ReceiptCorrection, 'field'> &
  Partial<Pick<ReceiptCorrection, 'subject' | 'was' | 'became' | 'formerUnitCost' | 'unitCost'>>;

export function logCorrections(
  work: Work,
  receiptId: string,
  by: Corrector,
  changes: readonly Change[],
): void {
  work.db.insert(
    'receiptCorrections',
    changes.map((change) => ({
      id: newId(),
      receiptId,
      subject: '',
      was: '',
      became: '',
      formerUnitCost: null,
      unitCost: null,
      ...change,
      reason: by.reason,
      correctedBy: by.userId,
      correctedAt: work.now,
    })),
  );
}

const allReceipts = ({ db }: Work) =>
  db
    .from('stockReceipts')
    .selectAll()
    .select(
      db
        .from('suppliers')
        .select('name')
        .where('id', '=', sql.ref<string>('supplierId'))
        .as('supplierName'),
    );

async function readOwnReceipt(command: Command, id: string) {
  const receipt = found(await allReceipts(command).where('id', '=', id).executeTakeFirst());
  command.stores.require(receipt.storeId);
  return receipt;
}

export async function getReceipt(command: Command, { receiptId }: { receiptId: string }) {
  const [receipt, corrections] = await Promise.all([
    readOwnReceipt(command, receiptId),
    command.db
      .from('receiptCorrections')
      .selectAll()
      .where('receiptId', '=', receiptId)
      .orderBy('id')
      .execute(),
  ]);
  return { ...receipt, corrections };
}

function receiptsNamedBy({ db }: Work, code: string) {
  const units = db
    .from('unitCodes')
    .select('unitId')
    .where('code', '=', anyOf(codeSpellings(code)));
  const byUnit = db
    .from('stockReceiptLines')
    .select('receiptId as id')
    .where('unitId', 'in', units);
  return db.from('stockReceipts').select('id').where('number', '=', code).unionAll(byUnit);
}

export function listReceipts(command: Command, input: ParsedInputOf<Api['listStockReceipts']>) {
  const storeIds = command.stores.covering(input.storeId);
  let query = allReceipts(command).where('storeId', '=', input.storeId ?? anyOf(storeIds));
  if (input.supplierId) query = query.where('supplierId', '=', input.supplierId);
  if (input.kind) query = query.where('kind', '=', input.kind);
  if (input.code) query = query.where('id', 'in', receiptsNamedBy(command, input.code));
  return readPage(query, newestFirst('createdAt'), input);
}

export async function listReceiptLines(
  command: Command,
  input: ParsedInputOf<Api['listStockReceiptLines']>,
) {
  await readOwnReceipt(command, input.receiptId);
  const { db } = command;
  const name = db.from('products').select('name').where('id', '=', sql.ref<string>('productId'));
  const codes = (column: 'imei' | 'imei2' | 'sn') =>
    db.from('units').select(column).where('id', '=', sql.ref<string>('unitId'));

  let query = linesOf(command, input.receiptId)
    .selectAll()
    .select([
      name.$asScalar().$notNull().as('name'),
      codes('imei').as('imei'),
      codes('imei2').as('imei2'),
      codes('sn').as('sn'),
    ]);
  if (input.q) {
    const text = sql`concat_ws('|', replace(upper(${name}), ' ', ''), ${codes('imei')}, ${codes('imei2')}, ${codes('sn')})`;
    query = query.where(sql<boolean>`strpos(${text}, ${normalizeCode(input.q)}) > 0`);
  }
  return readPage(query, BY_ID, input);
}
