import {
  DONE,
  Problem,
  type Api,
  type ParsedInputOf,
  type QueuedCustomer,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { vetAuthor, type Upload } from '../accounts';
import { found, newId, type Work } from '../platform';
import { opened, sealDetails } from './details';
import { getCustomer } from './lookups';
import { postPoints } from './points';
import {
  addCustomers,
  changeCustomer,
  findCustomer,
  lockListedCustomer,
  noteVisit,
  ownerOfPhone,
  writeCustomer,
} from './records';
import type { CustomerRow } from './tables';

/** What a higher area keeps under a customer's id. `areas.ts` lists them all. */
export interface CustomerBelongings {
  moveTo?(work: Work, duplicateId: string, survivorId: string): void | Promise<void>;
  /** Removes whatever is personal. The books stay. */
  erase?(work: Work, customerId: string): void | Promise<void>;
}

export async function createCustomer(
  work: Work,
  { id = newId(), storeId, ...fields }: ParsedInputOf<Api['createCustomer']>,
) {
  work.db.lockName(id);
  if (!(await findCustomer(work, id)))
    await addCustomers(work, [
      { ...fields, id, storeIds: [storeId], source: 'counter', phoneVerified: true },
    ]);
  return getCustomer(work, { customerId: id });
}

export async function uploadCustomer(upload: Upload, queued: QueuedCustomer) {
  const { id, storeId, phone } = queued;
  if (!(await vetAuthor(upload, queued, 'customers.view')).allowed) throw new Problem('forbidden');
  upload.db.lockName(id);
  if (await findCustomer(upload, id)) return DONE;

  // The device's sales name this id, so it is kept even when the person is on file already.
  const known = phone ? await ownerOfPhone(upload, phone) : undefined;
  const [row] = await addCustomers(upload, [
    { ...queued, storeIds: [storeId], source: 'counter', phoneVerified: !known },
  ]);
  if (known) {
    unlist(upload, found(row), known.id);
    noteVisit(upload, await lockListedCustomer(upload, known.id), storeId);
  }
  return DONE;
}

export async function updateCustomer(
  work: Work,
  { customerId, ...fields }: ParsedInputOf<Api['updateCustomer']>,
) {
  await changeCustomer(work, await lockListedCustomer(work, customerId), fields);
  return getCustomer(work, { customerId });
}

/** Leaves a row that says nothing of the person. */
function unlist(work: Work, row: CustomerRow, mergedInto: string | null): void {
  const blank = sealDetails(work, { phone: null, note: '' });
  writeCustomer(work, row, {
    ...blank,
    name: '',
    searchText: '',
    phoneVerified: false,
    storeIds: [],
    mergedInto,
    listed: false,
  });
  work.db.send(work.db.remove('customerTags').where('customerId', '=', row.id));
}

/** Both rows are locked. The survivor's own details win, except that a refusal of marketing stands. */
export async function mergeInto(
  work: Work,
  belongings: readonly CustomerBelongings[],
  survivor: CustomerRow,
  duplicate: CustomerRow,
): Promise<void> {
  const { db } = work;
  const [kept, other] = [opened(work, survivor), opened(work, duplicate)];
  const withPhone = !kept.phone || (other.phoneVerified && !kept.phoneVerified) ? other : kept;
  const withConsent = kept.consent === 'not_asked' || other.consent === 'withdrawn' ? other : kept;

  const tags = db
    .from('customerTags')
    .select(['tagId', sql`${kept.id}::uuid`.as('customerId')])
    .where('customerId', '=', other.id);
  db.send(
    db
      .insertInto('customerTags')
      .columns(['tagId', 'customerId'])
      .expression(tags)
      .onConflict((conflict) => conflict.doNothing()),
  );
  db.send(db.update('customers').set({ mergedInto: kept.id }).where('mergedInto', '=', other.id));
  postPoints(work, [
    { customerId: other.id, kind: 'merged', points: -other.points },
    { customerId: kept.id, kind: 'merged', points: other.points },
  ]);
  unlist(work, duplicate, kept.id);
  writeCustomer(work, survivor, {
    ...sealDetails(work, { phone: withPhone.phone, note: kept.note || other.note }),
    phoneVerified: withPhone.phoneVerified,
    member: kept.member || other.member,
    consent: withConsent.consent,
    consentAt: withConsent.consentAt,
    storeIds: [...new Set([...kept.storeIds, ...other.storeIds])],
  });
  for (const belonging of belongings) await belonging.moveTo?.(work, other.id, kept.id);
}

export async function mergeCustomer(
  work: Work,
  belongings: readonly CustomerBelongings[],
  { customerId, duplicateId }: ParsedInputOf<Api['mergeCustomer']>,
) {
  const survivor = await lockListedCustomer(work, customerId);
  const duplicate = await lockListedCustomer(work, duplicateId);
  if (survivor.id !== duplicate.id) await mergeInto(work, belongings, survivor, duplicate);
  return getCustomer(work, { customerId });
}

export async function eraseCustomer(
  work: Work,
  belongings: readonly CustomerBelongings[],
  { customerId }: { customerId: string },
) {
  const row = await lockListedCustomer(work, customerId);
  unlist(work, row, null);
  for (const belonging of belongings) await belonging.erase?.(work, row.id);
  return DONE;
}
