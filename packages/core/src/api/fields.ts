import * as z from 'zod';
import { MAX_FEN } from '../money';
import { normalizeCode } from '../scan/codes';

export const LIMITS = {
  bodyBytes: 1024 * 1024,
  pageSize: 200,
  /** Lines on one order or receipt. */
  lines: 500,
  qty: 9999,
  /** ¥9,999,999.99 for one item. */
  price: 999_999_999,
} as const;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const storable = () => z.string().refine((value) => !UNSTORABLE.test(value));

export const text = (max: number) => storable().trim().max(max);
export const requiredText = (max: number) => text(max).min(1);

export const Id = z.guid().toLowerCase();
export const Instant = z.iso.datetime({ offset: true }).regex(/^[12]/);
export const Day = z.iso.date().regex(/^[12]/);
export const Month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);
export const Amount = z.int().min(0).max(MAX_FEN);
export const Price = z.int().min(0).max(LIMITS.price);
export const Qty = z.int().min(1).max(LIMITS.qty);
export const Percent = z.number().min(0).max(100).multipleOf(0.01);

/** A barcode, IMEI or serial number, normalized as it is read. */
export const Code = storable().overwrite(normalizeCode).min(1).max(64);

export const Done = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(50),
  cursor: text(200).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
