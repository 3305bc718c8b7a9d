import { api } from '@phone-retail/core';
import { checkPin, loadStaffMember } from '../accounts';
import { found, handle, handlePrepared, type Area } from '../platform';
import { decide, readApproval } from './decisions';
import { listApprovals } from './inbox';
import type { ApprovalKinds } from './kinds';
import { addRobot, announceJob, listRobots, removeRobot, testRobot } from './robots';

export type { ApprovalKind } from './kinds';
export { findApproval, requestApproval, withdrawApproval } from './requests';

export const approvalsArea = (kinds: ApprovalKinds): Area => ({
  handlers: [
    handle(api.listApprovals, listApprovals),
    handle(api.getApproval, (command, { approvalId }) => readApproval(command, kinds, approvalId)),
    handle(api.decideApproval, (command, input) =>
      decide(command, kinds, { ...command.actor, id: command.actor.userId }, input),
    ),
    handlePrepared(
      api.decideApprovalByPin,
      (preparation, { approver }) => checkPin(preparation, approver),
      async (command, input) =>
        decide(command, kinds, found(await loadStaffMember(command, input.approver.userId)), input),
    ),
    handle(api.listRobots, listRobots),
    handle(api.addRobot, addRobot),
    handle(api.testRobot, testRobot),
    handle(api.removeRobot, removeRobot),
  ],
  jobs: [announceJob],
});
