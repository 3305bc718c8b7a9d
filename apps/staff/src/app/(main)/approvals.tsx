export { ApprovalsScreen as default } from '@/areas/approvals';
