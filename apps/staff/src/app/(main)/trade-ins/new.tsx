export { NewTradeIn as default } from '@/areas/trade-ins';
