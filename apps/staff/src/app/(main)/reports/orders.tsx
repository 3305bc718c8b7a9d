export { ReportOrders as default } from '@/areas/reports';
