import * as z from 'zod';
import { PinProof } from '../accounts/sessions';
import { Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { DepositRefundRequest } from '../deposits/request';
import { RefundRequest } from '../returns/refund';
import { DiscountRequest } from '../sales/discounts';
import { StockRequest } from '../stock/request';
import { CreditRequest } from '../wholesale/credit';
import { TradeInRequest } from '../trade-ins/request';
import { ApprovalType } from './types';

/** What is asked for, as it stood when it was asked. Each type of approval adds its shape here. */
export const ApprovalDetail = z.discriminatedUnion('type', [
  DiscountRequest,
  CreditRequest,
  RefundRequest,
  DepositRefundRequest,
  TradeInRequest,
  StockRequest,
]);
export type ApprovalDetail = z.output<typeof ApprovalDetail>;

export const ApprovalStatus = z.enum(['pending', 'approved', 'rejected', 'withdrawn']);

export const Approval = z.object({
  id: Id,
  type: ApprovalType,
  refId: Id,
  storeId: Id,
  requesterId: Id,
  approverId: Id.nullable(),
  status: ApprovalStatus,
  note: z.string(),
  detail: ApprovalDetail,
  at: Instant,
  decidedAt: Instant.nullable(),
});
export type Approval = z.output<typeof Approval>;

export const Decision = z.object({
  status: z.enum(['approved', 'rejected']),
  note: text(200).optional(),
});
export type Decision = z.output<typeof Decision>;

export const approvalRoutes = {
  listApprovals: route({
    method: 'GET',
    path: '/api/approvals',
    summary: "Requests of the types that the caller decides, and the caller's own, newest first",
    access: 'signed-in',
    scope: 'own-stores',
    input: PageQuery.extend({ status: ApprovalStatus.optional() }),
    reply: pageOf(Approval),
    topics: ['approvals'],
  }),
  getApproval: route({
    method: 'GET',
    path: '/api/approvals/{approvalId}',
    summary: 'Read a request',
    access: 'signed-in',
    scope: 'own-stores',
    reply: Approval,
    topics: ['approvals'],
  }),
  decideApproval: route({
    method: 'POST',
    path: '/api/approvals/{approvalId}/decision',
    summary: 'Approve or reject a request; the right needed depends on its type',
    access: 'signed-in',
    scope: 'own-stores',
    input: Decision,
    reply: Approval,
  }),
  decideApprovalByPin: route({
    method: 'POST',
    path: '/api/approvals/{approvalId}/pin-decision',
    summary: "Decide a request at someone else's till, by the approver's PIN",
    access: 'signed-in',
    scope: 'own-stores',
    input: Decision.extend({ approver: PinProof }),
    reply: Approval,
  }),
};
