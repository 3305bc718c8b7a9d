export { PaymentAccounts as default } from '@/areas/payments';
