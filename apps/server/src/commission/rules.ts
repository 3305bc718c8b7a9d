import {
  addDays,
  DONE,
  Id,
  monthOf,
  Problem,
  RATE_PER_PERCENT,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { found, newId, type Work } from '../platform';

export const allRules = ({ db }: Work) =>
  db.from('commissionRules').selectAll().orderBy('validFrom', 'desc').orderBy('id', 'desc');

export const lastClosed = ({ db }: Work) =>
  db.from('commissionMonths').selectAll().orderBy('month', 'desc').executeTakeFirst();

/** Changes to the rules and the closing of a month take turns. */
export function lockCommission(work: Work): void {
  work.db.lockName('commission');
  work.changed('commission', work.companyId);
}

async function assertOpenFrom(work: Work, day: string): Promise<void> {
  lockCommission(work);
  const closed = await lastClosed(work);
  if (closed && monthOf(day) <= closed.month) throw new Problem('month_closed');
}

const loadRule = async (work: Work, id: string) =>
  found(await allRules(work).where('id', '=', id).executeTakeFirst());

export const listCommissionRules = async (work: Work) => ({
  items: await allRules(work).execute(),
  nextCursor: null,
});

async function isProduct({ db }: Work, subject: string): Promise<boolean> {
  if (Id.safeParse(subject).data !== subject) return false;
  return !!(await db.from('products').select('id').where('id', '=', subject).executeTakeFirst());
}

export async function createCommissionRule(
  work: Work,
  { id = newId(), ...fields }: ParsedInputOf<Api['createCommissionRule']>,
) {
  if (fields.basis !== 'each' && fields.rate > 100 * RATE_PER_PERCENT)
    throw new Problem('invalid_input', { field: 'rate' });
  if (fields.validTo && fields.validTo < fields.validFrom)
    throw new Problem('invalid_input', { field: 'validTo' });
  if (fields.appliesTo === 'product' && !(await isProduct(work, fields.subject)))
    throw new Problem('invalid_input', { field: 'subject' });
  await assertOpenFrom(work, fields.validFrom);
  work.db.insert('commissionRules', [{ ...fields, id }]);
  return { ...fields, id };
}

export async function endCommissionRule(
  work: Work,
  { ruleId, validTo }: ParsedInputOf<Api['endCommissionRule']>,
) {
  const rule = await loadRule(work, ruleId);
  if (validTo < rule.validFrom) throw new Problem('invalid_input', { field: 'validTo' });
  const lastUnchanged = rule.validTo && rule.validTo < validTo ? rule.validTo : validTo;
  await assertOpenFrom(work, addDays(lastUnchanged, 1));
  work.db.send(work.db.update('commissionRules').set({ validTo }).where('id', '=', ruleId));
  return { ...rule, validTo };
}

export async function deleteCommissionRule(work: Work, { ruleId }: { ruleId: string }) {
  await assertOpenFrom(work, (await loadRule(work, ruleId)).validFrom);
  work.db.send(work.db.remove('commissionRules').where('id', '=', ruleId));
  return DONE;
}
