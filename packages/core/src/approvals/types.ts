import * as z from 'zod';
import type { Permission } from '../accounts/permissions';
import { StockRequestType } from '../stock/request';

export const ApprovalType = z.enum([
  'discount',
  'credit',
  'refund',
  'deposit_refund',
  'trade_in',
  ...StockRequestType.options,
]);
export type ApprovalType = z.output<typeof ApprovalType>;

export const DECIDED_WITH: Record<ApprovalType, Permission> = {
  discount: 'discounts.approve',
  credit: 'credit.approve',
  refund: 'refunds.approve',
  deposit_refund: 'refunds.approve',
  trade_in: 'tradeIns.approve',
  transfer: 'stock.approve',
  transfer_loss: 'stock.approve',
  stocktake: 'stock.approve',
  adjustment: 'stock.approve',
};
