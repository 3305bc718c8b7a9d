import { dayOf } from '@phone-retail/core';
import type { Work } from '../platform';

export async function companyTimeZone({ db }: Work): Promise<string> {
  return (await db.from('companies').select('timeZone').executeTakeFirstOrThrow()).timeZone;
}

/** Today, as the company's days are cut. */
export const companyDay = async (work: Work) => dayOf(work.now, await companyTimeZone(work));
