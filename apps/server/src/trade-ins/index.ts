import { api, Problem } from '@phone-retail/core';
import { sql } from 'kysely';
import { photoFromUpload } from '../catalog';
import type { CustomerBelongings } from '../customers';
import { handle, handlePrepared, noRows, type Area } from '../platform';
import { payOut } from './paying';
import { addPhoto, getPhoto } from './photos';
import { getTradeIn, listTradeIns, owed } from './records';
import { getLimit, handBack, setLimit, takeTradeIn } from './taking';

export { tradeInTender } from './paying';
export { tradeInApproval } from './taking';

export const tradeInBelongings: CustomerBelongings = {
  moveTo({ db }, duplicateId, customerId) {
    db.send(db.update('tradeIns').set({ customerId }).where('customerId', '=', duplicateId));
  },
  async erase({ db }, customerId) {
    const unsettled = await db
      .from('tradeIns')
      .select('id')
      .where('customerId', '=', customerId)
      .where((eb) => eb(owed, '>', 0).or('status', '=', 'awaiting_approval'))
      .executeTakeFirst();
    if (unsettled) throw new Problem('customer_has_trade_in');
    db.send(
      db.update('tradeIns').set({ idNumber: null, note: '' }).where('customerId', '=', customerId),
    );
  },
};

const balancesMatchPayments = noRows(
  'What is owed for a trade-in differs from its price and payments',
  sql`
    select id, sum(amount) as owed_over
    from (
      select party_id as id, -amount as amount from balances where party_kind = 'trade_in'
      union all
      select id, -price from trade_ins where status = 'bought'
      union all
      select subject_id, amount from payments where subject_type = 'trade_in'
      union all
      select ref_id, case direction when 'in' then amount else -amount end from payments where method = 'trade_in'
    ) entries
    group by id
    having sum(amount) <> 0`,
);

export const tradeInsArea: Area = {
  handlers: [
    handle(api.getTradeInLimit, getLimit),
    handle(api.setTradeInLimit, setLimit),
    handle(api.takeTradeIn, takeTradeIn),
    handle(api.listTradeIns, listTradeIns),
    handle(api.getTradeIn, getTradeIn),
    handle(api.payOutTradeIn, payOut),
    handle(api.handBackTradeIn, handBack),
    handlePrepared(api.addTradeInPhoto, (_, { image }) => photoFromUpload(image), addPhoto),
    handle(api.getTradeInPhoto, getPhoto),
  ],
  checks: [balancesMatchPayments],
};
