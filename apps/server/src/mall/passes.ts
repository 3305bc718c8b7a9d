import { DAY, Id, MINUTE } from '@phone-retail/core';
import * as z from 'zod';
import { findCustomer, lockListedCustomer, type CustomerRow } from '../customers';
import type { Work } from '../platform';
import { loadMall } from './settings';

export const PASS_LIFE = { atCounter: 10 * MINUTE, inChat: 7 * DAY, inCookie: 180 * DAY };

const Pass = z.object({ mallPassOf: Id, phoneVerified: z.boolean(), until: z.number() });

/** Whoever holds it is this customer in the mall. It is sealed for the company, so it is kept nowhere. */
export const passFor = (
  { services, companyId, now }: Work,
  { id, phoneVerified }: CustomerRow,
  lifeMs: number,
): string =>
  services.vault
    .seal(companyId, { mallPassOf: id, phoneVerified, until: Date.parse(now) + lifeMs })
    .toString('base64url');

function readPass({ services, companyId }: Work, pass: string) {
  try {
    return Pass.parse(services.vault.open(companyId, Buffer.from(pass, 'base64url')));
  } catch {
    return undefined;
  }
}

/**
 * A pass ends when its customer is merged away or verified. Else whoever typed another's number would
 * only have to wait for its owner to come to the counter.
 */
export async function holderOf(
  work: Work,
  pass: string | undefined,
): Promise<CustomerRow | undefined> {
  const claim = pass ? readPass(work, pass) : undefined;
  if (!claim || claim.until < Date.parse(work.now)) return undefined;
  const customer = await findCustomer(work, claim.mallPassOf);
  const isUnchanged =
    customer?.id === claim.mallPassOf && customer.phoneVerified === claim.phoneVerified;
  return isUnchanged && customer.listed ? customer : undefined;
}

/** The address that swaps a pass for a cookie. */
export async function entranceFor(work: Work, customerId: string, lifeMs: number): Promise<string> {
  const [mall, customer] = await Promise.all([
    loadMall(work),
    lockListedCustomer(work, customerId),
  ]);
  return `${mall.path}/enter?pass=${passFor(work, customer, lifeMs)}`;
}

export async function createMallPass(work: Work, { customerId }: { customerId: string }) {
  return { path: await entranceFor(work, customerId, PASS_LIFE.atCounter) };
}
