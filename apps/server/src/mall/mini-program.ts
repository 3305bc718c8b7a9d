import { Problem } from '@phone-retail/core';
import * as z from 'zod';
import { ownerOfPhone } from '../customers';
import { linkWechatUser, lockWechatUser, wechatClient } from '../messages';
import { runWork, type Services, type Work } from '../platform';
import { originOf, welcome } from './arrivals';
import { entranceFor, PASS_LIFE } from './passes';

export const MiniSignIn = z.object({
  loginCode: z.string().max(200),
  phoneCode: z.string().max(200).optional(),
});

async function customerFor(
  work: Work,
  openId: string,
  phone: string | null,
): Promise<string | undefined> {
  const known = await lockWechatUser(work, openId);
  if (!phone) return known?.customerId;
  // WeChat vouches for the number, so this is the customer whom the counter knows by it.
  const newcomer = { name: `微信用户 ${phone.slice(-4)}`, phone, phoneVerified: true };
  const { id } =
    (await ownerOfPhone(work, phone)) ??
    (await welcome(work, newcomer, await originOf(work, 'wechat')));
  linkWechatUser(work, 'mini', openId, id);
  return id;
}

/** Where the mini-program's web view should open, or null until the user has shared their number. */
export async function signInFromMini(
  services: Services,
  companyId: string,
  { loginCode, phoneCode }: z.output<typeof MiniSignIn>,
) {
  const client = await runWork(services, companyId, (work) => wechatClient(work, 'mini'));
  const openId = await client.identify(loginCode);
  const phone = openId && phoneCode ? await client.phoneOf(phoneCode, openId) : null;
  if (!openId || (phoneCode && !phone)) throw new Problem('unauthenticated');

  return runWork(services, companyId, async (work) => {
    const customerId = await customerFor(work, openId, phone);
    return { path: customerId ? await entranceFor(work, customerId, PASS_LIFE.atCounter) : null };
  });
}
