import { zipSync } from 'fflate';
import { beijingTime } from './wire';

/** Money that moved. A cancel's refund has no request number. */
export interface AlipayMovement {
  type: '交易' | '退款';
  tradeNo: string;
  outTradeNo: string;
  outRequestNo?: string;
  subject: string;
  fen: number;
  at: Date;
}

const HEADER =
  '支付宝交易号,商户订单号,业务类型,商品名称,创建时间,完成时间,门店编号,门店名称,操作员,终端号,对方账户,' +
  '订单金额（元）,商家实收（元）,支付宝红包（元）,集分宝（元）,支付宝优惠（元）,商家优惠（元）,券核销金额（元）,' +
  '券名称,商家红包消费金额（元）,卡消费金额（元）,退款批次号/请求号,服务费（元）,分润（元）,备注';

const FEE_RATE = 0.006;
const yuan = (fen: number) => (fen / 100).toFixed(2);
const inChinese = (time: string) => time.replace(/^(\d+)-(\d+)-(\d+)/, '$1年$2月$3日');

let gbkCodes: Map<string, number[]> | undefined;

/** Node decodes GBK but cannot encode it, so the table is read backwards. */
export function toGbk(text: string): Uint8Array {
  if (!gbkCodes) {
    const decoder = new TextDecoder('gbk');
    gbkCodes = new Map();
    for (let lead = 0x81; lead <= 0xfe; lead++) {
      for (let trail = 0x40; trail <= 0xfe; trail++)
        gbkCodes.set(decoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
    }
  }
  const bytesOf = (character: string) =>
    character < '\x80' ? character.charCodeAt(0) : (gbkCodes?.get(character) ?? 0x3f);
  return Uint8Array.from(Array.from(text).flatMap(bytesOf));
}

function rowOf({ type, tradeNo, outTradeNo, outRequestNo, subject, fen, at }: AlipayMovement) {
  const sign = type === '交易' ? 1 : -1;
  const [time, amount] = [beijingTime(at), yuan(sign * fen)];
  const fee = yuan(-sign * Math.round(fen * FEE_RATE));
  return (
    `${tradeNo}\t,${outTradeNo}\t,${type}\t,${subject},${time},${time},\t,\t,\t,\t,*明(138****00)\t,` +
    `${amount},${amount},0.00,0.00,0.00,0.00,0.00,,0.00\t,0.00,${outRequestNo ?? ''}\t,${fee},0.00,`
  );
}

/** The text of a bill's 业务明细 file. */
export function alipayBillText(sellerId: string, day: string, movements: AlipayMovement[]): string {
  const total = (type: AlipayMovement['type']) => {
    const ofType = movements.filter((movement) => movement.type === type);
    return { count: ofType.length, yuan: yuan(ofType.reduce((sum, { fen }) => sum + fen, 0)) };
  };
  const [paid, refunded] = [total('交易'), total('退款')];
  const nextDay = new Date(Date.parse(day) + 86_400_000).toISOString().slice(0, 10);
  return [
    '#支付宝业务明细查询',
    `#账号：[${sellerId}0156]`,
    `#起始日期：[${inChinese(day)} 00:00:00]   终止日期：[${inChinese(nextDay)} 00:00:00]`,
    '#----------------业务明细列表----------------',
    HEADER,
    ...movements.map(rowOf),
    '#----------------业务明细列表结束----------------',
    `#交易合计：${paid.count}笔，商家实收共${paid.yuan}元，商家优惠共0.00元`,
    `#退款合计：${refunded.count}笔，商家实收退款共-${refunded.yuan}元，商家优惠退款共0.00元`,
    `#导出时间：[${inChinese(nextDay)} 06:00:00]`,
    '',
  ].join('\r\n');
}

/** The zip that Alipay serves: the list of trades and a summary, both in GBK. */
export function alipayBillZip(sellerId: string, day: string, movements: AlipayMovement[]): Buffer {
  const name = `${sellerId}0156_${day.replaceAll('-', '')}_业务明细`;
  const summary = `#支付宝业务汇总查询\r\n门店编号,门店名称,交易订单总笔数\r\n合计,,${movements.length}\r\n`;
  return Buffer.from(
    zipSync({
      [`${name}(汇总).csv`]: toGbk(summary),
      [`${name}.csv`]: toGbk(alipayBillText(sellerId, day, movements)),
    }),
  );
}
