import { amountFor, amountPaid, carrierCommissionOn, Problem, type Fen } from '@phone-retail/core';
import { anyOf, found, type Work } from '../platform';
import type { OpenedOrder, SaleEffect, Tender } from '../sales';
import { postToCarriers, type CarrierPosting } from './ledger';
import type { ClaimRow } from './tables';

type Line = OpenedOrder['lines'][number];
type Change = Pick<ClaimRow, 'qty' | 'collected' | 'expected'>;

/** Most sales have none, and cost no query. */
const mayBeServices = (lines: readonly Line[]) =>
  lines.filter(({ movesStock, imei }) => !movesStock && !imei);

async function servicesOn({ db }: Work, lines: readonly Line[]) {
  if (lines.length === 0) return [];
  const services = await db
    .from('carrierServices')
    .selectAll()
    .where('productId', '=', anyOf(lines.map(({ productId }) => productId)))
    .execute();
  return lines.flatMap((line) => {
    const service = services.find(({ productId }) => productId === line.productId);
    return service ? { line, service } : [];
  });
}

function postingsFor(claim: ClaimRow, change: Change, recordedBy: string): CarrierPosting[] {
  const about = { partyId: claim.carrierId, refId: claim.id, note: claim.name, recordedBy };
  return [
    { ...about, kind: 'collected', amount: -change.collected },
    { ...about, kind: claim.kind, amount: change.expected },
  ];
}

function openClaims(work: Work, claims: readonly ClaimRow[], recordedBy: string): void {
  work.db.insert('carrierClaims', claims);
  postToCarriers(
    work,
    claims.flatMap((claim) =>
      postingsFor(claim, claim, recordedBy).map((posting) => ({
        ...posting,
        happenedAt: claim.at,
      })),
    ),
  );
}

const lockClaims = ({ db }: Work, ids: readonly string[]) =>
  db
    .from('carrierClaims')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forUpdate()
    .execute();

/** What the carrier should pay falls in step with the pieces. */
function takeBack(work: Work, claim: ClaimRow, qty: number, collected: Fen, recordedBy: string) {
  const expected =
    Math.sign(claim.expected) *
    amountFor(qty, { qty: claim.qty, amount: Math.abs(claim.expected) });
  const left = {
    qty: claim.qty - qty,
    collected: claim.collected - collected,
    expected: claim.expected - expected,
  };
  work.db.send(work.db.update('carrierClaims').set(left).where('id', '=', claim.id));
  postToCarriers(
    work,
    postingsFor(claim, { qty, collected: -collected, expected: -expected }, recordedBy),
  );
  Object.assign(claim, left);
}

/** Else the customer would keep a subsidy that the carrier will never pay. */
async function assertSubsidiesBack(work: Work, { payments }: OpenedOrder, plan: ClaimRow) {
  const paidWithPlan = payments.filter(({ refId }) => refId === plan.id).map(({ id }) => id);
  if (paidWithPlan.length === 0) return;
  const subsidies = await lockClaims(work, paidWithPlan);
  if (subsidies.some(({ qty }) => qty > 0))
    throw new Problem('contract_phone_kept', { subject: plan.name });
}

/** By product, so that a service sold offline or without its number is owed all the same. */
export const carrierEffect: SaleEffect = {
  async post(work, order) {
    const sold = await servicesOn(work, mayBeServices(order.lines));
    const claims = sold.map(({ line, service }): ClaimRow => ({
      id: line.id,
      carrierId: service.carrierId,
      kind: 'commission',
      name: line.name,
      subscriberId: line.refId,
      orderId: order.id,
      qty: line.qty,
      collected: line.passThrough ? line.total : 0,
      expected: carrierCommissionOn(service, line),
      stated: 0,
      at: order.paidAt ?? work.now,
    }));
    openClaims(work, claims, order.staffId);
  },
  async reverse(work, order, { lines: returned }) {
    const lines = mayBeServices(order.lines);
    if (lines.length === 0) return;
    const claims = await lockClaims(
      work,
      lines.map(({ id }) => id),
    );
    for (const { orderLineId, qty, amount } of returned) {
      const claim = claims.find(({ id }) => id === orderLineId);
      const isCollected = lines.some((line) => line.id === orderLineId && line.passThrough);
      if (!claim) continue;
      takeBack(work, claim, qty, isCollected ? amount : 0, order.staffId);
      if (claim.qty === 0) await assertSubsidiesBack(work, order, claim);
    }
  },
};

/** A contract phone: `refId` is the order's line that sells the plan, and `lineId` the phone's. */
export const carrierTender: Tender = {
  async take(command, order, payment) {
    const phone = order.lines.find(({ id, imei }) => id === payment.lineId && imei);
    if (!phone) throw new Problem('invalid_input', { field: 'lineId' });
    const [plan] = await servicesOn(
      command,
      order.lines.filter(({ id }) => id === payment.refId),
    );
    if (!plan) throw new Problem('invalid_input', { field: 'refId' });
    const earlier = amountPaid(order.payments.filter(({ refId }) => refId === payment.refId));
    if (earlier + payment.amount > plan.service.handsetSubsidy * plan.line.qty)
      throw new Problem('carrier_subsidy_exceeded');

    const claim: ClaimRow = {
      id: payment.id,
      carrierId: plan.service.carrierId,
      kind: 'subsidy',
      name: phone.name,
      subscriberId: plan.line.refId,
      orderId: order.id,
      qty: 1,
      collected: 0,
      expected: payment.amount,
      stated: 0,
      at: command.now,
    };
    openClaims(command, [claim], command.actor.userId);
  },
  /** It is tied to one piece, and so goes back whole. */
  async giveBack(work, { reverses, takenBy }) {
    const [claim] = await lockClaims(work, reverses ? [reverses] : []);
    takeBack(work, found(claim), 1, 0, takenBy);
  },
};
