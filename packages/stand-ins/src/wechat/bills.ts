import { beijingTime } from '../alipay/wire';

/** Money that moved. */
export interface WechatMovement {
  state: 'SUCCESS' | 'REFUND' | 'REVOKED';
  transactionId: string;
  outTradeNo: string;
  outRefundNo?: string;
  body: string;
  fen: number;
  at: Date;
}

const LAYOUTS = {
  24: {
    header:
      '交易时间,公众账号ID,商户号,子商户号,设备号,微信订单号,商户订单号,用户标识,交易类型,交易状态,付款银行,货币种类,' +
      '总金额,企业红包金额,微信退款单号,商户退款单号,退款金额,企业红包退款金额,退款类型,退款状态,商品名称,商户数据包,手续费,费率',
    summary: '总交易单数,总交易额,总退款金额,总企业红包退款金额,手续费总金额',
  },
  27: {
    header:
      '交易时间,公众账号ID,商户号,特约商户号,设备号,微信订单号,商户订单号,用户标识,交易类型,交易状态,付款银行,货币种类,' +
      '应结订单金额,代金券金额,微信退款单号,商户退款单号,退款金额,充值券退款金额,退款类型,退款状态,商品名称,商户数据包,' +
      '手续费,费率,订单金额,申请退款金额,费率备注',
    summary:
      '总交易单数,应结订单总金额,退款总金额,充值券退款总金额,手续费总金额,订单总金额,申请退款总金额',
  },
};

const FEE_RATE = 0.006;
const yuan = (fen: number, decimals = 2) => (fen / 100).toFixed(decimals);

function amountsOf({ state, fen }: WechatMovement) {
  const fee = Math.round(fen * FEE_RATE);
  return state === 'SUCCESS' ? { paid: fen, back: 0, fee } : { paid: 0, back: fen, fee: -fee };
}

/** A trade bill of type ALL, in the layout of merchants since 2018 or in the one before. */
export function wechatBillText(
  { appId, mchId }: { appId: string; mchId: string },
  movements: WechatMovement[],
  columns: keyof typeof LAYOUTS = 27,
): string {
  const { header, summary } = LAYOUTS[columns];
  const under = (names: string, cells: string[]) =>
    names
      .split(',')
      .map((_name, index) => `\`${cells[index]}`)
      .join();

  const rows = movements.map((movement) => {
    const { state, transactionId, outTradeNo, outRefundNo = '0', body, at } = movement;
    const { paid, back, fee } = amountsOf(movement);
    const refundState = state === 'SUCCESS' ? ['', ''] : ['ORIGINAL', 'SUCCESS'];
    return under(header, [
      ...[beijingTime(at), appId, mchId, '0', '', transactionId, outTradeNo, 'oStandInBuyer'],
      ...['MICROPAY', state, 'OTHERS', 'CNY', yuan(paid), '0.00'],
      ...[state === 'REFUND' ? `5030${transactionId.slice(3)}` : '0', outRefundNo, yuan(back)],
      ...['0.00', ...refundState, body, '', yuan(fee, 5), '0.60%', yuan(paid), yuan(back), ''],
    ]);
  });
  const total = (name: 'paid' | 'back' | 'fee') =>
    yuan(movements.reduce((sum, movement) => sum + amountsOf(movement)[name], 0));
  const [paid, back] = [total('paid'), total('back')];
  const totals = under(summary, [
    String(rows.length),
    paid,
    back,
    '0.00',
    total('fee'),
    paid,
    back,
  ]);
  return `\uFEFF${[header, ...rows, summary, totals].join('\r\n')}\r\n`;
}
