import { Problem, type Fen, type UnitCodes } from '@phone-retail/core';
import { anyOf, type Work } from '../../platform';
import { bookReceipt, reverseReceipt } from '../../purchasing';
import type { Run } from '../kind';
import { forEachPolitely, slicesOf } from '../slices';

/** A quantity of a product, or one unit of it. */
export interface OpeningLine {
  storeId: string;
  supplierId: string | null;
  productId: string;
  qty: number;
  unitCost: Fen;
  units?: [UnitCodes & { receivedAt?: string | undefined }] | undefined;
}

/** Booking one receipt holds up other requests for as long as it takes to write it out. */
const LINES_PER_RECEIPT = 2000;
/** They share the transaction and no goods. One is prepared while the database writes another. */
const RECEIPTS_AT_ONCE = 2;

type Place = Pick<OpeningLine, 'storeId' | 'productId'>;

const keyOf = ({ storeId, productId }: Place) => storeId + productId;

async function placeTest(places: Promise<Place[]>): Promise<(place: Place) => boolean> {
  const keys = new Set<string>();
  await forEachPolitely(await places, (place) => keys.add(keyOf(place)));
  return (place) => keys.has(keyOf(place));
}

/**
 * Gives a test of whether a store's stock of a product without units has begun. From then on the
 * books know its quantity better than any file, even when all of it has been sold.
 */
export function stockedTest({ db }: Work, storeIds: readonly string[]) {
  const received = db
    .from('stockReceiptLines')
    .innerJoin('stockReceipts', 'stockReceipts.id', 'receiptId')
    .select(['storeId', 'productId'])
    .where('storeId', '=', anyOf(storeIds))
    .where('unitId', 'is', null)
    .where('stockReceiptLines.qty', '>', 0)
    .where('reversedAt', 'is', null);
  const held = db
    .from('stockLevels')
    .select(['storeId', 'productId'])
    .where('storeId', '=', anyOf(storeIds))
    .where('qty', '>', 0);
  return placeTest(received.union(held).execute());
}

/**
 * One batch for each store and supplier. Goods that are on sale already come last, since their
 * levels stay locked, and their sales wait, from then until the import commits.
 */
async function batchesOf({ db }: Work, lines: readonly OpeningLine[]) {
  const isOnSale = await placeTest(
    db
      .from('stockLevels')
      .select(['storeId', 'productId'])
      .where('storeId', '=', anyOf([...new Set(lines.map(({ storeId }) => storeId))]))
      .where('qty', '<>', 0)
      .execute(),
  );
  const batches = new Map<string, OpeningLine[]>();
  await forEachPolitely(lines, (line) => {
    const key = [Number(isOnSale(line)), line.storeId, line.supplierId].join();
    const batch = batches.get(key);
    if (batch) batch.push(line);
    else batches.set(key, [line]);
  });
  return [...batches].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, batch]) => batch);
}

/** Brings the goods in as opening receipts, and gives their ids. */
export async function bookOpening(
  work: Work,
  run: Run,
  all: readonly OpeningLine[],
  progress: (share: number) => Promise<void>,
): Promise<string[]> {
  const heading = {
    kind: 'opening',
    receivedBy: run.userId,
    note: run.fileName.slice(0, 200),
  } as const;
  const waiting = (await batchesOf(work, all)).flatMap((batch) =>
    slicesOf(batch, LINES_PER_RECEIPT),
  );
  const receiptIds: string[] = [];
  let booked = 0;
  async function bookWaiting() {
    for (let lines = waiting.shift(); lines; lines = waiting.shift()) {
      const { storeId, supplierId } = lines[0] as OpeningLine;
      receiptIds.push((await bookReceipt(work, { ...heading, storeId, supplierId, lines })).id);
      booked += lines.length;
      await progress(booked / all.length);
    }
  }
  await Promise.all(Array.from({ length: RECEIPTS_AT_ONCE }, bookWaiting));
  return receiptIds;
}

/** Reverses those of the receipts that still stand, or refuses with `goods_have_moved`. */
export async function reverseOpening(
  work: Work,
  run: Run,
  receiptIds: readonly string[],
  reason: string,
) {
  const standing = await work.db
    .from('stockReceipts')
    .select(['id', 'storeId'])
    .where('id', '=', anyOf(receiptIds))
    .where('reversedAt', 'is', null)
    .orderBy('id')
    .execute();
  if (standing.some(({ storeId }) => !run.storeIds.includes(storeId)))
    throw new Problem('forbidden');
  for (const { id } of standing) await reverseReceipt(work, id, { userId: run.userId, reason });
}
