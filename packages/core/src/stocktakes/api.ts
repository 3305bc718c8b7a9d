import * as z from 'zod';
import { Done, Id, Instant } from '../api/fields';
import { route } from '../api/route';
import { QUEUE_FORMAT } from '../sales/offline';

export const QueuedCount = z.object({
  format: z.literal(QUEUE_FORMAT),
  id: Id,
  stocktakeId: Id,
  /** The stocktake's number. */
  number: z.string().max(20),
  storeId: Id,
  authorId: Id,
  deviceTime: Instant,
});
export type QueuedCount = z.output<typeof QueuedCount>;

export const stocktakeRoutes = {
  uploadCount: route({
    method: 'POST',
    path: '/api/queue/counts',
    summary: 'Add what a device has counted to a stocktake, once',
    access: 'device',
    scope: 'own-stores',
    input: QueuedCount,
    reply: Done,
  }),
};
