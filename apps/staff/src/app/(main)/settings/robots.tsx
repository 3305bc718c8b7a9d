export { Robots as default } from '@/areas/approvals';
