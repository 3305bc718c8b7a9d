import { api } from '@phone-retail/core';
import { finish } from './imports';
import type { Shop } from './shop';

type Owned = Pick<Shop, 'owner' | 'storeA'>;

/** A trade customer with ¥5,000 of credit for 30 days. Gives their id. */
export async function openTradeAccount({ owner, storeA }: Owned, terms = {}, name = '老周通讯') {
  await owner.call(api.switchDeal, { deal: 'wholesale', on: true });
  const { id: customerId } = await owner.call(api.createCustomer, { storeId: storeA, name });
  const usual = { creditLimit: 500000, termDays: 30, active: true };
  await owner.call(api.saveTradeTerms, { customerId, ...usual, ...terms });
  return customerId;
}

/** ¥129 collected for the carrier, ¥120 of commission, and up to ¥600 toward a phone. */
export const PLAN = {
  kind: 'plan',
  name: '5G 畅享 129 套餐',
  price: 12900,
  passThrough: true,
  handsetSubsidy: 60000,
  commissionEach: 12000,
  commissionPct: 0,
  active: true,
} as const;

/** A carrier with that plan, and a top-up that earns 1.5 %. */
export async function openCarrier({ owner }: Owned, name = '中国移动') {
  await owner.call(api.switchDeal, { deal: 'carrier', on: true });
  const carrierId = crypto.randomUUID();
  await owner.call(api.saveCarrier, { carrierId, name, active: true });
  const add = (terms: object) =>
    owner.call(api.saveCarrierService, {
      carrierId,
      productId: crypto.randomUUID(),
      ...PLAN,
      ...terms,
    });
  const openAmount = { price: 0, handsetSubsidy: 0, commissionEach: 0, commissionPct: 1.5 };
  return {
    carrierId,
    plan: await add({}),
    topUp: await add({ ...openAmount, kind: 'top_up', name: '话费充值' }),
  };
}

export const uploadStatement = ({ owner, storeA }: Owned, partyId: string, file: string) =>
  owner.call(api.createImport, {
    kind: 'carrier_statement',
    storeId: storeA,
    partyId,
    fileName: '酬金结算单.csv',
    base64: Buffer.from(file).toString('base64'),
  });

export const importStatement = async (shop: Owned, partyId: string, file: string) =>
  finish(shop, await uploadStatement(shop, partyId, file));
