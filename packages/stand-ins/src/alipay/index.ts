export { alipayBillText, toGbk } from './bills';
export type { AlipayMode, AlipayTrade } from './books';
export type { AlipayCall, AlipayFault } from './gateway';
export { SAMPLE_CODE_PREFIXES, samplePaymentCode, type SampleCodeKind } from './payment-codes';
export { startAlipayStandIn, type AlipayStandIn } from './stand-in';
