import {
  can,
  normalizeCode,
  Problem,
  type Api,
  type Fen,
  type ParsedInputOf,
  type SupplierFields,
} from '@phone-retail/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { BY_ID, found, newId, readPage, type Command, type Work } from '../platform';
import type { SupplierRow } from './tables';

export type SupplierInput = z.output<typeof SupplierFields>;

const payable = sql<Fen>`coalesce((select -amount from balances
  where company_id = suppliers.company_id and party_id = suppliers.id), 0)`;

const allSuppliers = ({ db }: Work) =>
  db.from('suppliers').selectAll().select(payable.as('payable'));

export const readSupplier = async (work: Work, id: string) =>
  found(await allSuppliers(work).where('id', '=', id).executeTakeFirst());

/** Whom the company buys from is for those who take deliveries in or pay for them. */
export function requireBuyer({ actor }: Command): void {
  if (!can(actor, 'stock.receive') && !can(actor, 'purchasing.pay')) throw new Problem('forbidden');
}

export const newSupplier = (fields: SupplierInput & { id?: string }): SupplierRow => ({
  id: fields.id ?? newId(),
  name: fields.name,
  nameKey: normalizeCode(fields.name),
  contact: fields.contact ?? '',
  phone: fields.phone ?? '',
  note: fields.note ?? '',
  active: fields.active ?? true,
});

export function listSuppliers(
  command: Command,
  { q, only, ...page }: ParsedInputOf<Api['listSuppliers']>,
) {
  requireBuyer(command);
  const matches = sql<boolean>`strpos(name_key || upper(contact) || phone, ${normalizeCode(q ?? '')}) > 0`;
  let query = allSuppliers(command).where(matches);
  if (only === 'active') query = query.where('active', '=', true);
  if (only === 'unsettled') {
    if (!can(command.actor, 'cost.view')) throw new Problem('forbidden');
    query = query.where(payable, '<>', 0);
  }
  return readPage(query, BY_ID, page);
}

export function getSupplier(command: Command, { supplierId }: { supplierId: string }) {
  requireBuyer(command);
  return readSupplier(command, supplierId);
}

export function createSupplier(work: Work, input: ParsedInputOf<Api['createSupplier']>) {
  const supplier = newSupplier(input);
  work.db.insert('suppliers', [supplier]);
  work.changed('suppliers', supplier.id);
  return { ...supplier, payable: 0 };
}

export function updateSupplier(work: Work, input: ParsedInputOf<Api['updateSupplier']>) {
  const { supplierId: id, ...edits } = input;
  const nameKey = edits.name && normalizeCode(edits.name);
  work.db.send(
    work.db
      .update('suppliers')
      .set({ ...edits, id, nameKey })
      .where('id', '=', id),
  );
  work.changed('suppliers', id);
  return readSupplier(work, id);
}
