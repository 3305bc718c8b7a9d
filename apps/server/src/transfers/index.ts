import type { ApprovalKind } from '../approvals';
import type { Area } from '../platform';

export const transfersArea: Area = { handlers: [] };

export const transferApproval: ApprovalKind<'transfer'> = {
  raisedWith: 'stock.transfer',
  covers: () => true,
  lock: () => Promise.resolve(),
  decided: () => Promise.resolve(),
};

export const transferLossApproval: ApprovalKind<'transfer_loss'> = {
  raisedWith: 'stock.transfer',
  covers: () => true,
  lock: () => Promise.resolve(),
  decided: () => Promise.resolve(),
};
