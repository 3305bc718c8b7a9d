import type {
  Approval,
  ApprovalDetail,
  ApprovalType,
  Permission,
  Rights,
} from '@phone-retail/core';
import type { Work } from '../platform';

/** What this area is told about one type of request. It knows nothing else of orders or stock. */
export interface ApprovalKind<Type extends ApprovalType = ApprovalType> {
  raisedWith: Permission;
  /** Whether a decider's limit reaches far enough to approve. Rejecting needs no limit. */
  covers(rights: Rights, detail: ApprovalDetail & { type: Type }): boolean;
  /** Locks what the request is about, so that a decision and an edit cannot cross. */
  lock(work: Work, refId: string): Promise<unknown>;
  decided(work: Work, approval: Approval): Promise<void>;
}

export type ApprovalKinds = { [Type in ApprovalType]: ApprovalKind<Type> };
