import * as z from 'zod';
import { Day, Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';

/** One field of a request. Those inside a list or a group follow it, one level deeper. */
export const AuditDetail = z.object({
  /** Its name in the API. */
  name: z.string(),
  label: z.string(),
  text: z.string(),
  depth: z.int(),
});
export type AuditDetail = z.output<typeof AuditDetail>;

/** Worded in Chinese by the server, so that the search, the screen and the export agree. */
export const AuditEntry = z.object({
  id: Id,
  /** The name of the route. */
  action: z.string(),
  title: z.string(),
  /** The records that it is about, by name or number. */
  subject: z.string(),
  /** Null for a customer, or the server's operator. */
  userId: Id.nullable(),
  deviceName: z.string().nullable(),
  /** What was asked for, less secrets and what the reader may not see. */
  details: z.array(AuditDetail),
  /** There were too many details to give them all. */
  abridged: z.boolean(),
  at: Instant,
});
export type AuditEntry = z.output<typeof AuditEntry>;

export const auditRoutes = {
  listAudit: route({
    method: 'GET',
    path: '/api/audit',
    summary: 'Who changed what, in every store, newest first',
    access: 'audit.view',
    scope: 'company',
    input: PageQuery.extend({
      from: Day,
      to: Day,
      userId: Id.optional(),
      action: text(60).optional(),
      /** Part of a title, a name or any text that was sent, or a document's whole number. */
      q: text(64).optional(),
    }),
    reply: pageOf(AuditEntry),
  }),
  createDownload: route({
    method: 'POST',
    path: '/api/company-downloads',
    summary:
      "For an owner: an address, good for five minutes, that gives all of the company's data as a zip",
    access: 'audit.view',
    scope: 'company',
    reply: z.object({ path: z.string() }),
  }),
};
