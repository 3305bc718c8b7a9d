export { AlipaySettings as default } from '@/areas/payments';
