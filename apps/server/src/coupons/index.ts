import { api } from '@phone-retail/core';
import { sql } from 'kysely';
import { handle, noRows, type Area } from '../platform';
import { createCampaign, getCampaign, listCampaigns, updateCampaign } from './campaigns';
import { listCoupons } from './coupons';
import { issueCoupon, issueToAudience } from './issuing';

export { couponBelongings, findCoupon, listCoupons, markRedeemed, noteBroughtIn } from './coupons';
export { findCampaign } from './campaigns';
export { issueCoupon } from './issuing';

const issuedMatchesCoupons = noRows(
  "A campaign's count differs from its coupons",
  sql`
    select name, issued_qty, coupons
    from campaigns left join (select campaign_id as id, count(*) as coupons from coupons group by 1) counts using (id)
    where issued_qty <> coalesce(coupons, 0)`,
);

export const couponsArea: Area = {
  handlers: [
    handle(api.listCampaigns, listCampaigns),
    handle(api.getCampaign, getCampaign),
    handle(api.createCampaign, createCampaign),
    handle(api.updateCampaign, updateCampaign),
    handle(api.issueCoupon, issueCoupon),
    handle(api.issueToAudience, issueToAudience),
    handle(api.listCoupons, listCoupons),
  ],
  checks: [issuedMatchesCoupons],
};
