import type { ApprovalKind } from '../approvals';
import type { Area } from '../platform';

export const adjustmentsArea: Area = { handlers: [] };

export const adjustmentApproval: ApprovalKind<'adjustment'> = {
  raisedWith: 'stock.count',
  covers: () => true,
  lock: () => Promise.resolve(),
  decided: () => Promise.resolve(),
};
