import { api } from '@phone-retail/core';
import { cash } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';
import { openCarrier, PLAN } from '../testing/trade';

const mobile = '13912345678';
const reason = '录错了';

const open = (world: World) => openCarrier(world, `Carrier ${world.unique()}`);
const carrier = async (world: World) => ({ carrierId: (await open(world)).carrierId });

async function claim(world: World) {
  const { carrierId, plan } = await open(world);
  const { id: refId } = await world.owner.call(api.createSubscriber, { mobile });
  const { lines } = await world.owner.call(api.createOrder, {
    storeId: world.storeA,
    lines: [{ productId: plan.id, qty: 1, refId }],
    payments: [cash(PLAN.price)],
  });
  return { carrierId, carrierClaimId: lines[0].id };
}

const withClaim = async (world: World) => ({ carrierId: (await claim(world)).carrierId });

export default {
  listCarriers: (world) => carrier(world).then(() => ({})),
  saveCarrier: async (world) => ({ ...(await carrier(world)), name: world.unique(), active: true }),
  listCarrierServices: carrier,
  saveCarrierService: async (world) => ({
    ...(await carrier(world)),
    productId: crypto.randomUUID(),
    ...PLAN,
  }),
  createSubscriber: (world) => carrier(world).then(() => ({ mobile })),
  listCarrierClaims: withClaim,
  correctClaimMobile: async (world) => ({ ...(await claim(world)), mobile }),
  async acceptStatedAmounts(world) {
    const { carrierId, carrierClaimId: id } = await claim(world);
    return { carrierId, claims: [{ id, expected: PLAN.commissionEach, stated: 0 }], reason };
  },
  listCarrierEntries: withClaim,
  settleWithCarrier: async (world) => ({
    ...(await carrier(world)),
    kind: 'received',
    amount: 100,
  }),
  async reverseCarrierEntry(world) {
    const { carrierId } = await carrier(world);
    const id = crypto.randomUUID();
    await world.owner.call(api.settleWithCarrier, { carrierId, id, kind: 'received', amount: 100 });
    return { carrierId, entryId: id, reason };
  },
} satisfies Samples;
