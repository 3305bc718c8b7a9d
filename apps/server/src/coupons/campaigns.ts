import { Problem, type Api, type Campaign, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { companyDay } from '../accounts';
import { found, newestFirst, newId, readPage, type Command, type Work } from '../platform';

const ofCampaign = sql`coupons.company_id = campaigns.company_id and campaign_id = campaigns.id`;
const redeemed = sql`${ofCampaign} and redeemed_order_id is not null`;

const withResults = ({ db, actor }: Command) =>
  db
    .from('campaigns')
    .selectAll()
    .select(
      sql<number>`(select count(*) from coupons where ${ofCampaign} and claimed)`.as('claimedQty'),
    )
    .select(sql<number>`(select count(*) from coupons where ${redeemed})`.as('redeemedQty'))
    .select(
      sql<number>`(
        select coalesce(sum(brought_in), 0)::bigint from coupons
        where ${redeemed} and redeemed_store_id = any(${actor.storeIds}))`.as('broughtIn'),
    );

const withExpired = <Row extends Campaign & { redeemedQty: number }>(row: Row, today: string) => ({
  ...row,
  expiredQty: today > row.validTo ? row.issuedQty - row.redeemedQty : 0,
});

export async function listCampaigns(command: Command, input: ParsedInputOf<Api['listCampaigns']>) {
  const today = await companyDay(command);
  let query = withResults(command);
  if (input.show === 'running')
    query = query
      .where('stopped', '=', false)
      .where('validTo', '>=', today)
      .whereRef('issuedQty', '<', 'totalQty');
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: page.items.map((row) => withExpired(row, today)) };
}

export async function getCampaign(command: Command, { campaignId }: { campaignId: string }) {
  const row = found(await withResults(command).where('id', '=', campaignId).executeTakeFirst());
  return withExpired(row, await companyDay(command));
}

export const findCampaign = ({ db }: Work, id: string): Promise<Campaign | undefined> =>
  db.from('campaigns').selectAll().where('id', '=', id).executeTakeFirst();

/** Whoever gives out its coupons takes turns on this lock, so its quantity and limits hold. */
export const lockCampaign = async ({ db }: Work, id: string): Promise<Campaign> =>
  found(await db.from('campaigns').selectAll().where('id', '=', id).forUpdate().executeTakeFirst());

export function writeCampaign(work: Work, campaign: Campaign, changes: Partial<Campaign>): void {
  Object.assign(campaign, changes);
  work.db.send(work.db.update('campaigns').set(changes).where('id', '=', campaign.id));
  work.changed('coupons', campaign.id);
}

export async function createCampaign(
  work: Work,
  { id = newId(), ...fields }: ParsedInputOf<Api['createCampaign']>,
) {
  if (fields.type === 'percent' && fields.value > 100)
    throw new Problem('invalid_input', { field: 'value' });
  if (fields.validTo < fields.validFrom || fields.validTo < (await companyDay(work)))
    throw new Problem('invalid_input', { field: 'validTo' });

  const campaign = {
    ...fields,
    id,
    issuedQty: 0,
    stopped: false,
    createdAt: work.now,
  };
  work.db.insert('campaigns', [campaign]);
  work.changed('coupons', id);
  return campaign;
}

export async function updateCampaign(
  work: Work,
  { campaignId, ...asked }: ParsedInputOf<Api['updateCampaign']>,
) {
  const campaign = await lockCampaign(work, campaignId);
  const {
    stopped = campaign.stopped,
    claimable = campaign.claimable,
    totalQty = campaign.totalQty,
  } = asked;
  if (totalQty < campaign.issuedQty) throw new Problem('invalid_input', { field: 'totalQty' });
  writeCampaign(work, campaign, { stopped, claimable, totalQty });
  return campaign;
}
