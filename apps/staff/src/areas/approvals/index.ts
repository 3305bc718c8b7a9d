export { ApprovalsScreen } from './ApprovalsScreen';
export { ApproveByPin } from './ApproveByPin';
export { RefundSummary } from './RefundSummary';
