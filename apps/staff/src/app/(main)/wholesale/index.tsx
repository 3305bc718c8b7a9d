export { TradeAccounts as default } from '@/areas/wholesale';
