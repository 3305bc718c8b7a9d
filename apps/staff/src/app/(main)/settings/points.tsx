export { PointsSettings as default } from '@/areas/customers';
