import type { DocumentKind, StockEvent } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, type Command, type Db } from '../platform';
import type { Movement, MovementCause } from './tables';

/** A ledger entry, before it is told what document it came from. */
export type Entry = Omit<Movement & MovementCause, 'reason'> & Pick<StockEvent, 'id' | 'reason'>;

interface Document {
  id: string;
  number: string;
  userId: string;
  storeId: string;
  /** A transfer belongs to both of its ends. */
  toStoreId?: string;
  supplierName?: string | null;
}

const KIND_BEHIND: Record<StockEvent['reason'], DocumentKind | null> = {
  receipt: 'receipt',
  receipt_correction: 'receipt',
  supplier_return: 'receipt',
  sale: 'order',
  sale_correction: 'order',
  return: 'refund',
  transfer_out: 'transfer',
  transfer_in: 'transfer',
  transit_recall: 'transfer',
  transit_loss: 'transfer',
  stocktake: 'stocktake',
  adjustment: 'adjustment',
  revaluation: null,
};

function readDocuments(db: Db, kind: DocumentKind, ids: string[]): Promise<Document[]> {
  const wanted = sql<boolean>`id = ${anyOf(ids)}`;
  const shared = ['id', 'number', 'storeId'] as const;
  const supplier = db.from('suppliers').where('id', '=', sql.ref<string>('supplierId'));
  const queries = {
    receipt: () =>
      db
        .from('stockReceipts')
        .where(wanted)
        .select([...shared, 'receivedBy as userId', supplier.select('name').as('supplierName')]),
    order: () =>
      db
        .from('orders')
        .where(wanted)
        .select([...shared, 'salespersonId as userId']),
    refund: () =>
      db
        .from('refunds')
        .where(wanted)
        .select(['id', 'orderNumber as number', 'storeId', 'requestedBy as userId']),
    transfer: () =>
      db
        .from('transfers')
        .where(wanted)
        .select(['id', 'number', 'fromStoreId as storeId', 'toStoreId', 'requestedBy as userId']),
    stocktake: () =>
      db
        .from('stocktakes')
        .where(wanted)
        .select([...shared, 'openedBy as userId']),
    adjustment: () =>
      db
        .from('adjustments')
        .where(wanted)
        .select([...shared, 'requestedBy as userId']),
  };
  return queries[kind]().execute();
}

/** Reads the documents behind these entries, and returns a way to describe each entry. */
export async function describerOf({ db, stores }: Command, entries: readonly Entry[]) {
  const kinds = new Set(entries.flatMap(({ reason }) => KIND_BEHIND[reason] ?? []));
  const idsOf = (kind: DocumentKind) =>
    entries.filter(({ reason }) => KIND_BEHIND[reason] === kind).map(({ refId }) => refId);
  const read = await Promise.all(
    Array.from(kinds, async (kind) =>
      (await readDocuments(db, kind, idsOf(kind))).map((document) => ({ ...document, kind })),
    ),
  );
  const documents = new Map(read.flat().map((document) => [document.id, document]));

  return (entry: Entry): StockEvent => {
    const document = documents.get(entry.refId);
    const ends = [document?.storeId, document?.toStoreId].filter((id) => id !== undefined);
    const isRecall = entry.reason === 'transfer_in' && entry.storeId === document?.storeId;
    return {
      ...entry,
      reason: isRecall ? 'transit_recall' : entry.reason,
      faulty: entry.faulty ?? false,
      cost: entry.value,
      supplierName: document?.supplierName ?? null,
      otherStoreId: document?.toStoreId ? (ends.find((id) => id !== entry.storeId) ?? null) : null,
      document: document && ends.some((id) => stores.has(id)) ? document : null,
    };
  };
}
