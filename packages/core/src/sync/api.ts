import * as z from 'zod';
import { Colleague, Store } from '../accounts/staff';
import { Id, Instant, text } from '../api/fields';
import { route } from '../api/route';
import { Product } from '../catalog/api';
import { CustomerCard } from '../customers/customer';
import { Printer, PrintTemplate } from '../printing/api';
import { ProductStock, Unit } from '../stock/api';
import { Task } from '../tasks/api';
import { COLLECTION_NAMES, Topic, type CollectionName } from './topics';

const recordLists = {
  stores: z.array(Store),
  colleagues: z.array(Colleague),
  products: z.array(Product),
  /** Only those in stock in the store that the device works in. */
  units: z.array(Unit),
  stock: z.array(ProductStock),
  printTemplates: z.array(PrintTemplate),
  printers: z.array(Printer),
  /** That store's, until a month after they were due and done. */
  tasks: z.array(Task),
  /** Only those who were added or have bought in the store that the device works in. */
  customers: z.array(CustomerCard),
} satisfies Record<CollectionName, z.ZodType>;

export const Records = z.object(recordLists).partial();
export type Records = z.output<typeof Records>;
export type RecordOf<Name extends CollectionName> = z.output<(typeof recordLists)[Name]>[number];

export const Changes = z.object({
  cursor: z.string(),
  /** Differs after the server has been restored from a backup. */
  epoch: z.string(),
  /** The cursor given was absent or no longer holds: reload every collection, then go on from here. */
  reset: z.boolean(),
  more: z.boolean(),
  serverTime: Instant,
  topics: z.array(Topic),
  records: Records,
  removed: z.array(z.object({ collection: z.enum(COLLECTION_NAMES), id: Id })),
});
export type Changes = z.output<typeof Changes>;

/** The Action Cable channel. It takes an optional `storeId`, and says only `{changed: true}`. */
export const CHANGES_CHANNEL = 'ChangesChannel';

export const syncRoutes = {
  pullChanges: route({
    method: 'GET',
    path: '/api/sync/changes',
    summary: 'What has changed since a cursor, as the caller may see it',
    access: 'signed-in',
    scope: 'named-store',
    input: z.object({ storeId: Id, cursor: text(200).optional() }),
    reply: Changes,
  }),
  loadCollection: route({
    method: 'GET',
    path: '/api/sync/records',
    summary: 'One page of a whole collection, for a device that is filling its cache',
    access: 'signed-in',
    scope: 'named-store',
    input: z.object({ storeId: Id, collection: z.enum(COLLECTION_NAMES), cursor: Id.optional() }),
    reply: z.object({ records: Records, nextCursor: Id.nullable() }),
  }),
};
