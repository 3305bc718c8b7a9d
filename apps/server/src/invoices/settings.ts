import {
  DONE,
  Problem,
  type Api,
  type InvoiceSettings,
  type ParsedInputOf,
  type Taxation,
} from '@phone-retail/core';
import { FollowUp, randomCode, type Work } from '../platform';
import type { NuonuoGateway } from '../providers';
import { withNuonuo } from './connection';
import type { AccountRow } from './tables';

const accounts = ({ db }: Work) => db.from('invoiceAccounts').selectAll();

export const findAccount = (work: Work) =>
  accounts(work).where('active', '=', true).executeTakeFirst();

export const accountOf = (work: Work, sellerTaxNumber: string) =>
  accounts(work).where('sellerTaxNumber', '=', sellerTaxNumber).executeTakeFirstOrThrow();

export async function requireAccount(work: Work): Promise<AccountRow> {
  const account = await findAccount(work);
  if (!account) throw new Problem('invoicing_not_set_up');
  return account;
}

export async function categoryTaxes({ db }: Work): Promise<Map<string, Taxation>> {
  const rows = await db.from('categoryTaxes').selectAll().execute();
  return new Map(rows.map((row) => [row.category, row]));
}

export async function getInvoicing(work: Work) {
  const account = await findAccount(work);
  const { publicUrl } = work.services.settings;
  return { isSetUp: account !== undefined, buyerLinks: account?.buyerLinks ?? false, publicUrl };
}

export async function getSettings(work: Work): Promise<InvoiceSettings> {
  const [account, taxes, inUse] = await Promise.all([
    findAccount(work),
    categoryTaxes(work),
    work.db.from('products').select('category').distinct().where('category', '<>', '').execute(),
  ]);
  const names = new Set([...inUse.map(({ category }) => category), ...taxes.keys()]);
  return {
    account: account ?? null,
    categories: [...names]
      .sort(new Intl.Collator('zh').compare)
      .map((category) => ({ category, taxation: taxes.get(category) ?? null })),
    isPublished: work.services.settings.notifyUrl !== null,
  };
}

export function retireAccount(work: Work) {
  work.db.lockName('invoice account');
  work.db.send(work.db.update('invoiceAccounts').set({ active: false }));
  work.changed('invoiceSettings', work.companyId);
  return DONE;
}

export async function saveAccount(
  work: Work,
  { appSecret, ...fields }: ParsedInputOf<Api['saveInvoiceAccount']>,
) {
  const { db, services, companyId } = work;
  const former = await findAccount(work);
  const kept = former?.appKey === fields.appKey && {
    appSecret: former.appSecret,
    token: former.token,
  };
  const keys = appSecret
    ? { appSecret: services.vault.seal(companyId, appSecret), token: null }
    : kept;
  if (!keys) throw new Problem('invoice_secret_required', { field: 'appSecret' });

  retireAccount(work);
  const row = { ...fields, ...keys, active: true };
  db.send(
    db
      .insertInto('invoiceAccounts')
      .values(row)
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'sellerTaxNumber']).doUpdateSet(row),
      ),
  );
  return DONE;
}

export async function testAccount(work: Work) {
  const { services, companyId } = work;
  const connection = { services, companyId, account: await requireAccount(work) };
  const probe = (gateway: NuonuoGateway) => gateway.probe(randomCode(20));

  return new FollowUp({ works: false, note: '' }, async () => {
    let outcome = await withNuonuo(connection, probe);
    // Only a person spends a token early: a job that did could use up the month's ration.
    if (outcome.status === 'rejected' && connection.account.token)
      outcome = await withNuonuo(connection, probe, { renew: true });
    return { works: outcome.status === 'absent', note: outcome.note };
  });
}

export function saveCategoryTax(
  work: Work,
  { category, taxRate, taxCode }: ParsedInputOf<Api['saveCategoryTax']>,
) {
  const { db } = work;
  db.lockName('category taxes');
  db.send(db.remove('categoryTaxes').where('category', '=', category));
  if (taxRate) db.insert('categoryTaxes', [{ category, taxRate, taxCode }]);
  work.changed('invoiceSettings', work.companyId);
  return DONE;
}
