import { normalizeCode, Problem, type Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { isReversed, postBalances, reversalOf } from '../balances';
import { anyOf, type Work } from '../platform';
import { owe, supplierEntries } from './payables';
import { newSupplier, readSupplier, type SupplierInput } from './suppliers';
import type { SupplierRow } from './tables';

export interface ListedSupplier extends SupplierInput {
  /** What the company owed on moving in. Left out, it stays as it is. */
  openingBalance?: Fen | undefined;
}

export interface SavedSupplier {
  id: string;
  outcome: 'created' | 'updated' | 'unchanged';
}

/** The import that a change belongs to, and who made it. */
interface Source {
  refId: string;
  userId: string;
}

const DETAILS = ['contact', 'phone', 'note'] as const;

const standingOpenings = (work: Work) =>
  supplierEntries(work)
    .selectAll()
    .where('kind', '=', 'opening')
    .where(sql<boolean>`not ${isReversed}`);

async function openingBalancesOf(work: Work, suppliers: readonly SupplierRow[]) {
  const ids = suppliers.map(({ id }) => id);
  const owed = new Map<string, Fen>();
  for (const entry of await standingOpenings(work).where('partyId', '=', anyOf(ids)).execute()) {
    owed.set(entry.partyId, (owed.get(entry.partyId) ?? 0) - entry.amount);
  }
  return owed;
}

function updateDetails({ db }: Work, suppliers: readonly SupplierRow[]): Promise<unknown> {
  return sql`
    update suppliers set contact = edit.contact, phone = edit.phone, note = edit.note
    from json_to_recordset(${JSON.stringify(suppliers)}) as edit (id uuid, contact text, phone text, note text)
    where company_id = ${db.companyId} and suppliers.id = edit.id`.execute(db);
}

/**
 * Adds suppliers, or updates those of the same name, and answers in the order of the list. An
 * opening balance is set rather than added, so the same list a second time changes nothing.
 */
export async function saveSuppliers(
  work: Work,
  listed: readonly ListedSupplier[],
  { refId, userId }: Source,
): Promise<SavedSupplier[]> {
  work.db.lockName('suppliers');
  const keys = listed.map(({ name }) => normalizeCode(name));
  const onFile = await work.db
    .from('suppliers')
    .selectAll()
    .where('nameKey', '=', anyOf(keys))
    .execute();
  const byKey = new Map<string, SupplierRow>(onFile.map((row) => [row.nameKey, row]));
  const openings = await openingBalancesOf(work, onFile);

  const added: SupplierRow[] = [];
  const edited = new Set<SupplierRow>();
  const debts: { supplierId: string; owed: Fen }[] = [];
  const saved = listed.map((fields): SavedSupplier => {
    const known = byKey.get(normalizeCode(fields.name));
    const supplier = known ?? newSupplier(fields);
    const { id } = supplier;
    if (!known) added.push(supplier);
    byKey.set(supplier.nameKey, supplier);

    const differing = DETAILS.filter((name) => fields[name] && fields[name] !== supplier[name]);
    for (const name of differing) supplier[name] = fields[name] ?? '';
    if (differing.length > 0) edited.add(supplier);

    const opening = openings.get(id) ?? 0;
    const owed = (fields.openingBalance ?? opening) - opening;
    if (owed !== 0) debts.push({ supplierId: id, owed });
    openings.set(id, opening + owed);

    if (!known) return { id, outcome: 'created' };
    return { id, outcome: differing.length > 0 || owed !== 0 ? 'updated' : 'unchanged' };
  });

  work.db.insert('suppliers', added);
  await updateDetails(work, [...edited]);
  for (const { id } of [...added, ...edited]) work.changed('suppliers', id);
  owe(
    work,
    debts.map((debt) => ({ ...debt, kind: 'opening', refId, recordedBy: userId })),
  );
  return saved;
}

/** Undoes the opening balances that `saveSuppliers` set for an import. The suppliers stay. */
export async function reverseOpeningBalances(
  work: Work,
  { refId, userId }: Source,
  reason: string,
) {
  work.db.lockName('suppliers');
  const imported = await standingOpenings(work)
    .where('refId', 'is not', null)
    .orderBy('id')
    .execute();
  const entries = imported.filter((entry) => entry.refId === refId);
  // A later import posted only its difference from this one, which by itself is nobody's debt.
  const latest = new Map(imported.map((entry) => [entry.partyId, entry.refId]));
  const built = entries.find(({ partyId }) => latest.get(partyId) !== refId);
  if (built) {
    const { name } = await readSupplier(work, built.partyId);
    throw new Problem('opening_set_again', { subject: name });
  }
  postBalances(
    work,
    entries.map((entry) => reversalOf(entry, { recordedBy: userId, note: reason })),
  );
  for (const { partyId } of entries) work.changed('suppliers', partyId);
}
