export { TradeInDetail as default } from '@/areas/trade-ins';
