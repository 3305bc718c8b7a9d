import { guarded } from '@/areas/accounts';
import { RobotsScreen } from './RobotsScreen';

export { DecisionKeys } from './ApprovalDetail';
export { ApprovalNews } from './ApprovalNews';
export { ApprovalsScreen } from './ApprovalsScreen';
export { ApproveByPin } from './ApproveByPin';
export { Difference, RefundSummary } from './RefundSummary';

export const Robots = guarded('stores.manage', RobotsScreen);
