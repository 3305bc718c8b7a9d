import { api, type PickedLine } from '@phone-retail/core';
import { found, handle, type Area, type Command } from '../platform';
import { transferChecks } from './checks';
import { dispatch, land } from './moving';
import { askToWriteOff, cancelTransfer, createTransfer } from './requesting';
import {
  asReply,
  getTransfer,
  listTransfers,
  lockTransfer,
  type OpenedTransfer,
} from './transfers';

export { transferApproval, transferLossApproval } from './requesting';

interface StepRequest {
  transferId: string;
  id?: string | undefined;
  lines: PickedLine[];
}

async function change(
  command: Command,
  transferId: string,
  apply: (transfer: OpenedTransfer) => void | Promise<void>,
) {
  const transfer = found(await lockTransfer(command, transferId));
  await apply(transfer);
  return asReply(command, transfer);
}

const takeStep =
  (kind: 'dispatch' | 'receive' | 'recall') =>
  (command: Command, { transferId, id, lines }: StepRequest) =>
    change(command, transferId, async (transfer) => {
      command.stores.require(kind === 'receive' ? transfer.toStoreId : transfer.fromStoreId);
      if (transfer.steps.some((step) => step.id === id)) return;
      const scanned = { id, lines, userId: command.actor.userId };
      if (kind === 'dispatch') await dispatch(command, transfer, scanned);
      else await land(command, transfer, kind, scanned);
    });

export const transfersArea: Area = {
  handlers: [
    handle(api.createTransfer, async (command, input) =>
      asReply(command, await createTransfer(command, input)),
    ),
    handle(api.listTransfers, listTransfers),
    handle(api.getTransfer, getTransfer),
    handle(api.cancelTransfer, (command, { transferId }) =>
      change(command, transferId, (transfer) => cancelTransfer(command, transfer)),
    ),
    handle(api.dispatchTransfer, takeStep('dispatch')),
    handle(api.receiveTransfer, takeStep('receive')),
    handle(api.recallTransfer, takeStep('recall')),
    handle(api.writeOffTransfer, (command, { transferId, reason }) =>
      change(command, transferId, (transfer) => askToWriteOff(command, transfer, reason)),
    ),
  ],
  checks: transferChecks,
};
