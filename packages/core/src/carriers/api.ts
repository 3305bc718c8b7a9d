import * as z from 'zod';
import { Phone } from '../accounts/staff';
import { Done, Id, LIMITS, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import {
  Carrier,
  CarrierEntry,
  CarrierFields,
  CarrierService,
  CarrierServiceFields,
  CarrierSettlement,
} from './carrier';
import { CarrierClaim, CarrierClaimStatus } from './claims';

export const SubscriberFields = z.object({ mobile: secret(Phone) });

export const carrierRoutes = {
  listCarriers: route({
    method: 'GET',
    path: '/api/carriers',
    summary:
      'The carriers and what is owed each way, for those who set them up or settle with them',
    access: 'signed-in',
    scope: 'company',
    reply: pageOf(Carrier),
    topics: ['carriers'],
  }),
  saveCarrier: route({
    method: 'PUT',
    path: '/api/carriers/{carrierId}',
    summary: 'Add a carrier under a new id, or change one',
    access: 'deals.configure',
    scope: 'company',
    input: CarrierFields,
    reply: Carrier,
  }),
  listCarrierServices: route({
    method: 'GET',
    path: '/api/carrier-services',
    summary: "The services on offer, or all of one carrier's",
    access: 'signed-in',
    scope: 'company',
    input: z.object({ carrierId: Id.optional() }),
    reply: pageOf(CarrierService),
    topics: ['carriers', 'products'],
  }),
  saveCarrierService: route({
    method: 'PUT',
    path: '/api/carriers/{carrierId}/services/{productId}',
    summary: 'Add a service and its product under a new id, or change one for sales to come',
    access: 'deals.configure',
    scope: 'company',
    input: CarrierServiceFields,
    reply: CarrierService,
  }),
  createSubscriber: route({
    method: 'POST',
    path: '/api/subscribers',
    summary: "Keep a mobile number encrypted, for a service's order line to name as its refId",
    access: 'sales.sell',
    scope: 'company',
    input: SubscriberFields,
    reply: z.object({ id: Id }),
  }),
  listCarrierClaims: route({
    method: 'GET',
    path: '/api/carriers/{carrierId}/claims',
    summary: "The business done for a carrier, against the carrier's statements, newest first",
    access: 'balances.manage',
    scope: 'company',
    input: PageQuery.extend({
      status: CarrierClaimStatus.optional(),
      /** A mobile number, its last four digits, or an order's number. */
      q: text(40).optional(),
    }),
    reply: pageOf(CarrierClaim),
    topics: ['carriers'],
  }),
  correctClaimMobile: route({
    method: 'PUT',
    path: '/api/carriers/{carrierId}/claims/{carrierClaimId}/mobile',
    summary: 'Enter a mobile number that was left out or mistyped',
    access: 'balances.manage',
    scope: 'company',
    input: SubscriberFields,
    reply: Done,
  }),
  acceptStatedAmounts: route({
    method: 'POST',
    path: '/api/carriers/{carrierId}/acceptances',
    summary:
      "Take the carrier's figure for claims, as the caller saw them, and book the differences",
    access: 'balances.manage',
    scope: 'company',
    input: z.object({
      claims: z
        .array(CarrierClaim.pick({ id: true, expected: true, stated: true }))
        .min(1)
        .max(LIMITS.lines),
      reason: requiredText(200),
    }),
    reply: Done,
  }),
  listCarrierEntries: route({
    method: 'GET',
    path: '/api/carriers/{carrierId}/entries',
    summary: 'All that changed what is owed to or by a carrier, newest first',
    access: 'balances.manage',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(CarrierEntry),
    topics: ['carriers'],
  }),
  settleWithCarrier: route({
    method: 'POST',
    path: '/api/carriers/{carrierId}/entries',
    summary: 'Record money received from a carrier or handed to it, or a debt from before',
    access: 'balances.manage',
    scope: 'company',
    input: CarrierSettlement.extend({ id: Id.optional() }),
    reply: Carrier,
  }),
  reverseCarrierEntry: route({
    method: 'POST',
    path: '/api/carriers/{carrierId}/entries/{entryId}/reversal',
    summary: 'Undo an entry that was recorded by hand',
    access: 'balances.manage',
    scope: 'company',
    input: z.object({ reason: requiredText(200) }),
    reply: Carrier,
  }),
};
