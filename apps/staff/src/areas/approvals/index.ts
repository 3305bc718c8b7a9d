export { DecisionKeys } from './ApprovalDetail';
export { ApprovalsScreen } from './ApprovalsScreen';
export { ApproveByPin } from './ApproveByPin';
export { Difference, RefundSummary } from './RefundSummary';
