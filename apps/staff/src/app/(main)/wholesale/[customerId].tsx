export { TradeAccountDetail as default } from '@/areas/wholesale';
