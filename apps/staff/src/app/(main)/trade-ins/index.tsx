export { TradeIns as default } from '@/areas/trade-ins';
