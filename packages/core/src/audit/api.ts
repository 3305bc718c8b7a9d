import * as z from 'zod';
import { Day, Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';

/** Requests that are sent like writes, and change nothing that anyone would look for. */
export const QUIET_ACTIONS = [
  'countCustomers',
  'createFollowCode',
  'markThreadRead',
  'convertLogo',
  'refreshSession',
] as const;

export const AuditEntry = z.object({
  id: Id,
  /** The name of the route. */
  action: z.string(),
  userId: Id.nullable(),
  deviceName: z.string().nullable(),
  /** What was asked for, as JSON, less secrets and what the reader may not see. Long ones are cut. */
  input: z.string(),
  /** The names of the records that it mentions by id. */
  names: z.array(z.object({ id: Id, name: z.string() })),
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
      /** Any text that was sent, or the name or number of a record that was named. */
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
