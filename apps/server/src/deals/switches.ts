import { Problem, type Api, type Deal, type ParsedInputOf } from '@phone-retail/core';
import type { CompanyRow, Work } from '../platform';

declare module '../platform/database/tables' {
  interface Tables {
    deals: CompanyRow & { deal: Deal };
  }
}

export async function getDeals({ db }: Work) {
  const rows = await db.from('deals').select('deal').orderBy('deal').execute();
  return { on: rows.map(({ deal }) => deal) };
}

export function switchDeal(work: Work, { deal, on }: ParsedInputOf<Api['switchDeal']>) {
  const { db } = work;
  if (on)
    db.send(
      db
        .insertInto('deals')
        .values({ deal })
        .onConflict((conflict) => conflict.doNothing()),
    );
  else db.send(db.remove('deals').where('deal', '=', deal));
  work.changed('deals', work.companyId);
  return getDeals(work);
}

/** For what starts a deal. Settling or undoing one needs no switch. */
export async function assertDealOn(work: Work, deal: Deal): Promise<void> {
  if (!(await getDeals(work)).on.includes(deal)) throw new Problem('deal_off');
}
