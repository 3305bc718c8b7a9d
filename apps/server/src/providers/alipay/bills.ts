import { Problem, sum } from '@phone-retail/core';
import {
  beijingInstant,
  columnOf,
  mapSlices,
  readBillAs,
  signedAmounts,
  unpad,
  type BillFormat,
  type BillTable,
} from '../bill-files';
import {
  BILL_TIMEOUT_MS,
  readDownload,
  unavailable,
  type BillLine,
  type BillOutcome,
} from '../bills';
import type { AlipayClient } from './client';

const KINDS = new Map<string, BillLine['kind']>([
  ['交易', 'payment'],
  ['退款', 'refund'],
]);

/** The reference spells these in capitals, and the gateway answers "isp.bill_not_exist". */
const NO_BILL = /^(isp\.)?(bill_not_exist|no_bill_data|bill_date_before_registration)$/i;

const isComment = (cells: string[]) => unpad(cells[0]).startsWith('#');

/** A comma in the goods' name may come unquoted. The name ends where the first time begins. */
function withNameRejoined(header: string[], cells: string[]): string[] {
  const next = header.indexOf('商品名称') + 1;
  if (header[next] !== '创建时间') return cells;
  const time = cells.findIndex((cell, index) => index >= next && beijingInstant(unpad(cell)));
  return time > next ? [...cells.slice(0, next), ...cells.slice(time)] : cells;
}

async function readTable({ above, header, below }: BillTable) {
  const providerRef = columnOf(header, '支付宝交易号');
  const tradeNo = columnOf(header, '商户订单号');
  const type = columnOf(header, '业务类型');
  const time = columnOf(header, '完成时间');
  const amount = columnOf(header, '订单金额(元)');
  const settled = columnOf(header, '商家实收(元)');
  const fee = columnOf(header, '服务费(元)');
  const refundNo = columnOf(header, '退款批次号/请求号', '退款批次号');

  const rows = below.filter((cells) => !isComment(cells));
  const footer = below.filter(isComment).join();
  const counts = [...footer.matchAll(/#(?:交易|退款)合计[:：](\d+)笔/g)].map(([, n]) => Number(n));
  if (counts.length === 0 || sum(counts) !== rows.length) throw new Problem('bill_incomplete');

  function readLine(row: string[]): BillLine {
    const cells = withNameRejoined(header, row);
    const kind = KINDS.get(type.text(cells)) ?? type.refuse(cells);
    return {
      kind,
      tradeNo: tradeNo.number(cells) ?? tradeNo.refuse(cells),
      refundNo: kind === 'refund' ? refundNo.number(cells) : null,
      providerRef: providerRef.number(cells),
      at: time.instant(cells),
      ...signedAmounts(kind, {
        amount: amount.fen(cells),
        settled: settled.fen(cells),
        fee: fee.fen(cells),
      }),
    };
  }
  const lines = await mapSlices(rows, (slice) => slice.map(readLine));
  return { holder: /#账号[:：]\[(\d{1,32})\]/.exec(above.join())?.[1] ?? null, lines };
}

/** The 业务明细 file of a trade bill. */
export const ALIPAY_BILL: BillFormat = { telltale: '支付宝交易号', read: readTable };

/** Null unless the address is Alipay's own, or the gateway's that the operator has set. */
export function trustedDownloadUrl(address: string, gatewayUrl: string): URL | null {
  if (!URL.canParse(address)) return null;
  const url = new URL(address);
  if (url.username || url.password) return null;
  if (url.origin === new URL(gatewayUrl).origin) return url;
  if (!/^https?:$/.test(url.protocol) || url.port || !url.hostname.endsWith('.alipay.com'))
    return null;
  // Alipay hands out plain http addresses, and the file itself is not signed.
  url.protocol = 'https:';
  return url;
}

export async function fetchAlipayBill(client: AlipayClient, day: string): Promise<BillOutcome> {
  const reply = await client.call('alipay.data.dataservice.bill.downloadurl.query', {
    bill_type: 'trade',
    bill_date: day,
  });
  if (NO_BILL.test(reply?.sub_code ?? '')) return { status: 'none' };
  if (!reply?.bill_download_url) return unavailable(reply?.sub_code ?? 'no signed reply');
  const url = trustedDownloadUrl(reply.bill_download_url, client.gatewayUrl);
  if (!url) return unavailable("the download address is not Alipay's");

  try {
    const signal = AbortSignal.timeout(BILL_TIMEOUT_MS);
    const { body } = await fetch(url, { redirect: 'error', signal });
    const bill = body && (await readBillAs(ALIPAY_BILL, await readDownload(body)));
    return bill ? { status: 'ready', bill } : unavailable('the download is not a bill');
  } catch (error) {
    return unavailable(error);
  }
}
