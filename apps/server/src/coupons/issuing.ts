import {
  campaignFault,
  Problem,
  type Api,
  type Campaign,
  type Coupon,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { companyDay } from '../accounts';
import { inAudience, listedCustomers, lockListedCustomer } from '../customers';
import { found, newId, type Work } from '../platform';
import { lockCampaign, writeCampaign } from './campaigns';
import { findCoupon } from './coupons';

async function assertRunning(work: Work, campaign: Campaign): Promise<void> {
  const fault = campaignFault(campaign, await companyDay(work));
  // Whether there are enough depends on how many are asked for, which `countIssued` knows.
  if (fault === 'campaign_over') throw new Problem(fault);
}

function countIssued(work: Work, campaign: Campaign, count: number): void {
  const issuedQty = campaign.issuedQty + count;
  if (issuedQty > campaign.totalQty)
    throw new Problem('campaign_run_out', { subject: `${issuedQty} > ${campaign.totalQty}` });
  writeCampaign(work, campaign, { issuedQty });
}

/** Anyone can invent sign-ups, so those whom nobody has vouched for hold at most half of a campaign. */
async function assertRoomForStrangers({ db }: Work, { id, totalQty }: Campaign): Promise<void> {
  const { held } = await db
    .from('coupons')
    .select(sql<number>`count(*)`.as('held'))
    .where('campaignId', '=', id)
    .where(
      sql<boolean>`claimed and redeemed_order_id is null and (
      select listed and not phone_verified from customers where company_id = coupons.company_id and id = customer_id)`,
    )
    .executeTakeFirstOrThrow();
  if (held >= totalQty / 2) throw new Problem('claims_paused');
}

/** `claimed`: the customer takes it themselves, or gets it for signing up. */
export async function issueCoupon(
  work: Work,
  asked: ParsedInputOf<Api['issueCoupon']> & { claimed?: boolean },
): Promise<Coupon> {
  const { campaignId, id = newId(), claimed = false } = asked;
  // The campaign first, so that waiting behind a large mailing holds up no sale to this customer.
  const campaign = await lockCampaign(work, campaignId);
  const { id: customerId, phoneVerified } = await lockListedCustomer(work, asked.customerId);
  const held = await work.db
    .from('coupons')
    .select('id')
    .where('customerId', '=', customerId)
    .where('campaignId', '=', campaignId)
    .execute();

  if (!held.some((coupon) => coupon.id === id)) {
    await assertRunning(work, campaign);
    if (held.length >= campaign.perCustomer) throw new Problem('coupon_limit_reached');
    if (claimed && !phoneVerified) await assertRoomForStrangers(work, campaign);
    countIssued(work, campaign, 1);
    work.db.insert('coupons', [
      { id, campaignId, customerId, claimed, redeemedOrderId: null, createdAt: work.now },
    ]);
  }
  return found(await findCoupon(work, id));
}

/** One statement, which locks no customer, so sales go on meanwhile. */
export async function issueToAudience(
  work: Work,
  { campaignId, ...audience }: ParsedInputOf<Api['issueToAudience']>,
) {
  const campaign = await lockCampaign(work, campaignId);
  await assertRunning(work, campaign);

  const recipients = listedCustomers(work)
    .select([
      sql`gen_random_uuid()`.as('couponId'),
      sql`${campaignId}::uuid`.as('campaignId'),
      'id',
      sql`${work.now}::timestamptz`.as('at'),
    ])
    .where(await inAudience(work, audience))
    .where('consent', '<>', 'withdrawn').where(sql<boolean>`not exists (select from coupons
      where company_id = customers.company_id and customer_id = customers.id and campaign_id = ${campaignId})`);
  const { numInsertedOrUpdatedRows } = await work.db
    .insertInto('coupons')
    .columns(['id', 'campaignId', 'customerId', 'createdAt'])
    .expression(recipients)
    .executeTakeFirstOrThrow();

  const issued = Number(numInsertedOrUpdatedRows);
  countIssued(work, campaign, issued);
  return { issued };
}
