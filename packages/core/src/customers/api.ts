import * as z from 'zod';
import { Done, Id, Instant, LIMITS, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { QUEUE_FORMAT } from '../sales/offline';
import { Customer, CustomerDetail, CustomerFields } from './customer';
import { PointEntry, PointsRule } from './points';
import { Audience, Tag, TagFields, TagRule } from './tags';

/** A customer added at a till that had no connection. */
export const QueuedCustomer = CustomerFields.extend({
  format: z.literal(QUEUE_FORMAT),
  id: Id,
  storeId: Id,
  authorId: Id,
  deviceTime: Instant,
});
export type QueuedCustomer = z.output<typeof QueuedCustomer>;

const CustomerFilter = PageQuery.extend({
  /** A name, its pinyin or initials, a phone number, or its last four digits. */
  q: text(40).optional(),
  /** Tags' ids, joined by commas. */
  tags: z
    .string()
    .max(800)
    .regex(/^[0-9a-f,-]*$/)
    .optional(),
  match: Audience.shape.match,
});

export const customerRoutes = {
  listCustomers: route({
    method: 'GET',
    path: '/api/customers',
    summary: 'Find customers, newest first',
    access: 'customers.view',
    scope: 'company',
    input: CustomerFilter,
    reply: pageOf(Customer),
    topics: ['customers', 'tags'],
  }),
  exportCustomers: route({
    method: 'GET',
    path: '/api/customer-contacts',
    summary: 'The same list with whole phone numbers, to take out of the system',
    access: 'customers.export',
    scope: 'company',
    input: CustomerFilter,
    reply: pageOf(CustomerDetail.omit({ spent: true, erased: true })),
  }),
  getCustomer: route({
    method: 'GET',
    path: '/api/customers/{customerId}',
    summary: 'Read a customer, or the one that they were merged into',
    access: 'customers.view',
    scope: 'company',
    reply: CustomerDetail,
    topics: ['customers', 'tags', 'orders'],
  }),
  createCustomer: route({
    method: 'POST',
    path: '/api/customers',
    summary: 'Add a customer at the counter',
    access: 'customers.view',
    scope: 'named-store',
    input: CustomerFields.extend({ id: Id.optional(), storeId: Id }),
    reply: CustomerDetail,
  }),
  uploadCustomer: route({
    method: 'POST',
    path: '/api/queue/customers',
    summary: 'Add a customer made offline, once; a known phone number joins them to its owner',
    access: 'device',
    scope: 'own-stores',
    input: QueuedCustomer,
    reply: Done,
  }),
  updateCustomer: route({
    method: 'PATCH',
    path: '/api/customers/{customerId}',
    summary: 'Change a customer; a phone number given here counts as verified',
    access: 'customers.view',
    scope: 'company',
    input: CustomerFields.partial(),
    reply: CustomerDetail,
  }),
  mergeCustomer: route({
    method: 'POST',
    path: '/api/customers/{customerId}/merge',
    summary: "Move a duplicate's orders, points, tags and coupons to this customer",
    access: 'customers.manage',
    scope: 'company',
    input: z.object({ duplicateId: Id }),
    reply: CustomerDetail,
  }),
  eraseCustomer: route({
    method: 'DELETE',
    path: '/api/customers/{customerId}',
    summary: "Remove a customer's personal data, and keep the books",
    access: 'customers.manage',
    scope: 'company',
    reply: Done,
  }),
  listPoints: route({
    method: 'GET',
    path: '/api/customers/{customerId}/points',
    summary: "A customer's points, newest first",
    access: 'customers.view',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(PointEntry),
    topics: ['customers'],
  }),
  adjustPoints: route({
    method: 'POST',
    path: '/api/customers/{customerId}/points',
    summary: 'Give or take points by hand',
    access: 'customers.manage',
    scope: 'company',
    input: z.object({
      id: Id.optional(),
      points: z.int().min(-9_999_999).max(9_999_999),
      note: requiredText(200),
    }),
    reply: CustomerDetail,
  }),
  getPointsRule: route({
    method: 'GET',
    path: '/api/points-rule',
    summary: 'How points are earned, and what they are worth',
    access: 'signed-in',
    scope: 'company',
    reply: PointsRule,
    topics: ['pointsRule'],
  }),
  savePointsRule: route({
    method: 'PUT',
    path: '/api/points-rule',
    summary: 'Set how points are earned, and what they are worth',
    access: 'marketing.configure',
    scope: 'company',
    input: PointsRule,
    reply: PointsRule,
  }),
  listTags: route({
    method: 'GET',
    path: '/api/tags',
    summary: 'Every tag',
    access: 'customers.view',
    scope: 'company',
    reply: pageOf(Tag),
    topics: ['tags'],
  }),
  createTag: route({
    method: 'POST',
    path: '/api/tags',
    summary: 'Add a tag, given by hand or by a rule',
    access: 'customers.view',
    scope: 'company',
    input: TagFields.extend({ id: Id.optional() }),
    reply: Tag,
  }),
  updateTag: route({
    method: 'PUT',
    path: '/api/tags/{tagId}',
    summary: "Change one's own tag, or with the right anyone's",
    access: 'customers.view',
    scope: 'company',
    input: TagFields,
    reply: Tag,
  }),
  deleteTag: route({
    method: 'DELETE',
    path: '/api/tags/{tagId}',
    summary: "Delete one's own tag, or with the right anyone's",
    access: 'customers.view',
    scope: 'company',
    reply: Done,
  }),
  assignTag: route({
    method: 'POST',
    path: '/api/tags/{tagId}/assignments',
    summary: 'Give a tag to customers, or take it from them',
    access: 'customers.view',
    scope: 'company',
    input: z.object({
      customerIds: z.array(Id).min(1).max(LIMITS.lines),
      remove: z.boolean().optional(),
    }),
    reply: Done,
  }),
  countCustomers: route({
    method: 'POST',
    path: '/api/customer-counts',
    summary: 'How many customers have some tags, or would have a rule’s',
    access: 'customers.view',
    scope: 'company',
    input: Audience.partial().extend({ rule: TagRule.optional() }),
    reply: z.object({ count: z.int() }),
    topics: ['customers', 'tags'],
  }),
};
