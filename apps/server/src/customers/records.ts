import { Problem, type CustomerFields, type CustomerSource } from '@phone-retail/core';
import { sql } from 'kysely';
import { loadSpeller, type Work } from '../platform';
import { hashPhone, opened, sealDetails } from './details';
import type { CustomerRow } from './tables';

const standingFor = ({ db }: Work, id: string) =>
  db
    .from('customers')
    .selectAll()
    .where(
      'id',
      '=',
      db
        .from('customers')
        .select(sql<string>`coalesce(merged_into, id)`.as('id'))
        .where('id', '=', id),
    );

/** The customer, or the one that they were merged into. They may have been erased. */
export const findCustomer = (work: Work, id: string): Promise<CustomerRow | undefined> =>
  standingFor(work, id).executeTakeFirst();

/** Likewise, and holds their points and coupons until the transaction ends. */
export async function lockCustomer(work: Work, id: string): Promise<CustomerRow | undefined> {
  const row = await standingFor(work, id).forNoKeyUpdate().executeTakeFirst();
  // Merged while this waited for the lock.
  return row?.mergedInto ? lockCustomer(work, row.mergedInto) : row;
}

export async function lockListedCustomer(work: Work, id: string): Promise<CustomerRow> {
  const row = await lockCustomer(work, id);
  if (!row?.listed) throw new Problem('customer_unknown');
  return row;
}

/** Whose number this is for certain. */
export const ownerOfPhone = (work: Work, phone: string): Promise<CustomerRow | undefined> =>
  work.db
    .from('customers')
    .selectAll()
    .where('phoneHash', '=', hashPhone(work, phone))
    .where('phoneVerified', '=', true)
    .executeTakeFirst();

export interface NewCustomer extends CustomerFields {
  id: string;
  storeIds: string[];
  source: CustomerSource;
  phoneVerified: boolean;
}

export async function addCustomers(
  work: Work,
  customers: readonly NewCustomer[],
): Promise<CustomerRow[]> {
  const spell = await loadSpeller();
  const rows = customers.map(
    ({ id, name, storeIds, source, phone = null, note = '', ...asked }): CustomerRow => {
      const { member = true, consent = 'not_asked' } = asked;
      work.changed('customers', id);
      return {
        id,
        name,
        searchText: spell(name, 'name').join(' '),
        ...sealDetails(work, { phone, note }),
        phoneVerified: asked.phoneVerified && phone !== null,
        member,
        points: 0,
        source,
        consent,
        consentAt: consent === 'not_asked' ? null : work.now,
        storeIds,
        mergedInto: null,
        listed: true,
        createdAt: work.now,
      };
    },
  );
  work.db.insert('customers', rows);
  return rows;
}

export function writeCustomer(work: Work, row: CustomerRow, changes: Partial<CustomerRow>): void {
  Object.assign(row, changes);
  work.db.send(work.db.update('customers').set(changes).where('id', '=', row.id));
  work.changed('customers', row.id);
}

/** For a locked row. A phone number given here counts as verified. */
export async function changeCustomer(
  work: Work,
  row: CustomerRow,
  asked: { [Field in keyof CustomerFields]?: CustomerFields[Field] | undefined },
): Promise<void> {
  const before = opened(work, row);
  const {
    name = before.name,
    phone = before.phone,
    note = before.note,
    member = row.member,
    consent = row.consent,
  } = asked;
  writeCustomer(work, row, {
    name,
    searchText: (await loadSpeller())(name, 'name').join(' '),
    ...sealDetails(work, { phone, note }),
    phoneVerified: asked.phone === undefined ? row.phoneVerified : phone !== null,
    member,
    consent,
    consentAt: consent === row.consent ? row.consentAt : work.now,
  });
}

/** From now on the store's tills know the customer offline. */
export function noteVisit(work: Work, row: CustomerRow, storeId: string): void {
  if (!row.storeIds.includes(storeId))
    writeCustomer(work, row, { storeIds: [...row.storeIds, storeId] });
}
