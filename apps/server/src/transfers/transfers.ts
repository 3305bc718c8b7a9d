import {
  codesOf,
  Problem,
  TRAVELLING_TRANSFER,
  UNSENT_TRANSFER,
  type Api,
  type CostedItem,
  type ParsedInputOf,
  type Transfer,
  type TransferStatus,
  type TransferStep,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { findApproval } from '../approvals';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import type { TransferRow } from './tables';

export type Step = Omit<TransferStep, 'items'> & { items: CostedItem[] };
export type OpenedTransfer = TransferRow & { steps: Step[] };

const allTransfers = ({ db }: Work) => db.from('transfers').selectAll();

async function stepsOf({ db }: Work, transferId: string): Promise<Step[]> {
  const entries = await db
    .from('transferEntries')
    .innerJoin('products', (join) =>
      join
        .onRef('products.companyId', '=', 'transferEntries.companyId')
        .onRef('products.id', '=', 'transferEntries.productId'),
    )
    .leftJoin('units', (join) =>
      join
        .onRef('units.companyId', '=', 'transferEntries.companyId')
        .onRef('units.id', '=', 'transferEntries.unitId'),
    )
    .selectAll('transferEntries')
    .select(['products.name', 'products.serialTracked', 'units.imei', 'units.imei2', 'units.sn'])
    .where('transferId', '=', transferId)
    .orderBy('transferEntries.position')
    .execute();

  const steps = new Map<string, Step>();
  for (const entry of entries) {
    const {
      stepId: id,
      kind,
      userId,
      at,
      productId,
      name,
      serialTracked,
      unitId,
      qty,
      value,
    } = entry;
    const step = steps.get(id) ?? { id, kind, userId, at, items: [] };
    step.items.push({ productId, name, serialTracked, unitId, codes: codesOf(entry), qty, value });
    steps.set(id, step);
  }
  return [...steps.values()];
}

export async function findTransfer(work: Work, id: string): Promise<OpenedTransfer | undefined> {
  const [row, steps] = await Promise.all([
    allTransfers(work).where('id', '=', id).executeTakeFirst(),
    stepsOf(work, id),
  ]);
  return row && { ...row, steps };
}

/** By name, so that two copies of the request that creates it take turns as well. */
export function lockTransfer(work: Work, id: string) {
  work.db.lockName(id);
  return findTransfer(work, id);
}

export function requireEitherStore(
  { stores }: Command,
  { fromStoreId, toStoreId }: Pick<TransferRow, 'fromStoreId' | 'toStoreId'>,
): void {
  if (!stores.has(fromStoreId)) stores.require(toStoreId);
}

export function requireStatus(transfer: TransferRow, allowed: readonly TransferStatus[]): void {
  if (!allowed.includes(transfer.status)) throw new Problem('transfer_moved_on');
}

function tellBothStores(work: Work, { id, fromStoreId, toStoreId }: TransferRow): void {
  work.changed('transfers', id, fromStoreId);
  work.changed('transfers', id, toStoreId);
}

export function insertTransfer(work: Work, row: TransferRow): OpenedTransfer {
  work.db.insert('transfers', [{ ...row, lines: JSON.stringify(row.lines) }]);
  tellBothStores(work, row);
  return { ...row, steps: [] };
}

export function updateTransfer(
  work: Work,
  transfer: OpenedTransfer,
  changes: Partial<Pick<TransferRow, 'status' | 'approvalId' | 'lossReason'>>,
): void {
  Object.assign(transfer, changes);
  work.db.send(work.db.update('transfers').set(changes).where('id', '=', transfer.id));
  tellBothStores(work, transfer);
}

/** With its latest request, which the receiving store could not read by itself. */
export async function asReply(work: Work, transfer: OpenedTransfer): Promise<Transfer> {
  const approval = transfer.approvalId ? await findApproval(work, transfer.approvalId) : undefined;
  return { ...transfer, approval: (approval ?? null) as Transfer['approval'] };
}

export async function getTransfer(command: Command, { transferId }: { transferId: string }) {
  const transfer = found(await findTransfer(command, transferId));
  requireEitherStore(command, transfer);
  return asReply(command, transfer);
}

export function listTransfers(command: Command, input: ParsedInputOf<Api['listTransfers']>) {
  const storeIds = anyOf(command.stores.covering(input.storeId));
  let query = allTransfers(command).where((eb) => {
    const outgoing = eb('fromStoreId', '=', storeIds);
    const incoming = eb('toStoreId', '=', storeIds);
    return { outgoing, incoming, open: outgoing.or(incoming) }[input.only ?? 'open'];
  });
  if (input.only === 'open') {
    // Literals, so that the prepared statement can use the partial index.
    const open = [...UNSENT_TRANSFER, ...TRAVELLING_TRANSFER].map((status) => sql.lit(status));
    query = query.where('status', 'in', open);
  }
  return readPage(query, newestFirst('createdAt'), input);
}
