import { afterReturn, can, dayOf, obstacleToSubsidy, Problem, subsidyOn } from '@phone-retail/core';
import { postBalances } from '../balances';
import { found } from '../platform';
import type { Tender } from '../sales';
import { accountOf, lockClaims, moveClaim } from './records';
import type { ClaimRow } from './tables';
import { assertBuyersFirst, sealVoucher, spendVoucher } from './vouchers';

export const subsidyTender: Tender = {
  async take(command, order, { refId, lineId, amount }) {
    const { actor, now } = command;
    const line = order.lines.find(({ id }) => id === lineId);
    if (!refId || !line) throw new Problem('invalid_input', { field: refId ? 'lineId' : 'refId' });

    const { scheme, voucher } = await spendVoucher(command, refId);
    const obstacle = obstacleToSubsidy(scheme, line, dayOf(now, actor.timeZone));
    if (obstacle) throw new Problem(obstacle);
    // The voucher wins over the formula, but a figure past the cap is more likely a slip.
    if (amount > scheme.cap && !can(actor, 'subsidies.claim'))
      throw new Problem('subsidy_over_cap');

    const claim: ClaimRow = {
      ...sealVoucher(command, voucher),
      id: refId,
      status: 'incomplete',
      schemeId: scheme.id,
      batchId: null,
      storeId: order.storeId,
      orderId: order.id,
      lineId: line.id,
      category: line.category,
      amount,
      computed: subsidyOn(line.total, scheme),
      received: 0,
      note: '',
      createdAt: now,
    };
    if (scheme.onePerBuyer) await assertBuyersFirst(command, claim);
    command.db.insert('subsidyClaims', [claim]);
    command.changed('subsidies', claim.id, claim.storeId);
    postBalances(command, [
      { ...accountOf(claim), kind: 'subsidy', amount, recordedBy: actor.userId },
    ]);
  },

  async giveBack(work, { refId, amount, takenBy }) {
    const claim = found((await lockClaims(work, refId ? [refId] : []))[0]);
    if (amount !== claim.amount) throw new Error(`Subsidy ${claim.id} cannot go back in part`);
    postBalances(
      work,
      moveClaim(work, claim, afterReturn(claim), { recordedBy: takenBy, note: '' }),
    );
  },
};
