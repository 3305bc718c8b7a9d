import { api, residentCheckDigit, SCHEME_OF_2026, type Order } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import type { Person, Shop } from './shop';

/** Of a district that does not exist, so that it is nobody's. */
export function idNumber(serial: number | string): string {
  const body = `990101199${String(serial).padStart(8, '0')}`;
  return body + residentCheckDigit(body);
}

export const voucher = (serial: number | string) => ({
  voucherNumber: `YSF${serial}`,
  buyerName: '陈静',
  idNumber: idNumber(serial),
  phone: '13912345678',
});

/** Switches subsidies on, with the 2026 terms running for the shop's phone. */
export async function startScheme({ owner, phone }: Shop, terms = {}) {
  await owner.call(api.switchDeal, { deal: 'subsidy', on: true });
  await owner.call(api.updateProduct, { productId: phone.id, category: '手机' });
  return owner.call(api.saveSubsidyScheme, {
    ...SCHEME_OF_2026,
    schemeId: randomUUID(),
    validTo: '2099-12-31',
    active: true,
    ...terms,
  });
}

/** Takes a subsidy on an order's first line, and returns the id of its claim. */
export async function subsidise(
  person: Person,
  order: Order,
  {
    amount = 44985,
    ...entered
  }: ReturnType<typeof voucher> & { schemeId: string; amount?: number },
) {
  const { id } = await person.call(api.enterSubsidyVoucher, entered);
  const terms = { amount, refId: id, lineId: order.lines[0]?.id };
  await person.call(api.payOrder, { orderId: order.id, method: 'subsidy', ...terms });
  return id;
}
