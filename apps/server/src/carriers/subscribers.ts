import { hashPhone, type CustomerBelongings } from '../customers';
import { assertDealOn } from '../deals';
import { newId, type Work } from '../platform';

/** Gives each number's new id. */
export function addSubscribers(work: Work, mobiles: readonly string[]): string[] {
  const rows = mobiles.map((mobile) => ({
    id: newId(),
    sealed: work.services.vault.seal(work.companyId, mobile),
    mobileHash: hashPhone(work, mobile),
    lastDigitsHash: hashPhone(work, mobile.slice(-4)),
  }));
  work.db.insert('subscribers', rows);
  return rows.map(({ id }) => id);
}

export const openMobile = ({ services, companyId }: Work, sealed: Buffer) =>
  services.vault.open(companyId, sealed) as string;

export async function createSubscriber(work: Work, { mobile }: { mobile: string }) {
  await assertDealOn(work, 'carrier');
  const [id = ''] = addSubscribers(work, [mobile]);
  return { id };
}

export const subscriberBelongings: CustomerBelongings = {
  // They hang on orders, which move.
  moveTo: () => undefined,
  erase({ db }, customerId) {
    const orders = db.from('orders').select('id').where('customerId', '=', customerId);
    const onLines = db.from('orderLines').select('refId').where('orderId', 'in', orders);
    const onClaims = db.from('carrierClaims').select('subscriberId').where('orderId', 'in', orders);
    db.send(db.remove('subscribers').where('id', 'in', onLines));
    db.send(db.remove('subscribers').where('id', 'in', onClaims));
  },
};
