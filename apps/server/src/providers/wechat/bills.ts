import { Problem } from '@phone-retail/core';
import {
  columnOf,
  mapSlices,
  readBillAs,
  signedAmounts,
  unpad,
  type BillFormat,
  type BillTable,
} from '../bill-files';
import { unavailable, type BillLine, type BillOutcome } from '../bills';
import type { WechatClient } from './client';

/** A payment that was reversed has a SUCCESS line and a REVOKED one. */
const KINDS = new Map<string, BillLine['kind']>([
  ['SUCCESS', 'payment'],
  ['REFUND', 'refund'],
  ['REVOKED', 'refund'],
]);

/** A refusal is unsigned XML. Error 20002 also covers a bill that is still being made. */
const REFUSAL = /<return_msg>(?:<!\[CDATA\[)?([^<\]]{0,200})/;
const NO_BILL = 'No Bill Exist';

/** Every cell begins with a backtick, so a piece without one follows a comma in a name. */
const withoutSplinters = (cells: string[]) =>
  cells[0]?.startsWith('`') ? cells.filter((cell) => cell.startsWith('`')) : cells;

async function readTable({ header, below }: BillTable) {
  // A bill of payments alone, or of refunds alone, would pass for the whole day.
  if (!header.includes('商户退款单号') || header.includes('退款申请时间'))
    throw new Problem('bill_partial');

  const time = columnOf(header, '交易时间');
  const merchant = columnOf(header, '商户号');
  const providerRef = columnOf(header, '微信订单号');
  const tradeNo = columnOf(header, '商户订单号');
  const state = columnOf(header, '交易状态');
  const refundNo = columnOf(header, '商户退款单号');
  const fee = columnOf(header, '手续费');
  // The older, 24-column layout has one amount where the newer has one asked and one settled.
  const amounts = {
    payment: {
      asked: columnOf(header, '订单金额', '总金额', '应结订单金额'),
      settled: columnOf(header, '应结订单金额', '总金额'),
    },
    refund: {
      asked: columnOf(header, '申请退款金额', '退款金额'),
      settled: columnOf(header, '退款金额'),
    },
  };

  const end = below.findIndex((cells) => unpad(cells[0]) === '总交易单数');
  const isWhole = end === below.length - 2 && unpad(below.at(-1)?.[0]) === String(end);
  if (!isWhole) throw new Problem('bill_incomplete');
  const rows = await mapSlices(below.slice(0, end), (slice) => slice.map(withoutSplinters));

  const holders = new Set(rows.map((cells) => merchant.number(cells)));
  if (holders.size > 1) throw new Problem('bill_of_another_merchant');

  function readLine(cells: string[]): BillLine {
    const kind = KINDS.get(state.text(cells)) ?? state.refuse(cells);
    const settled = amounts[kind].settled.fen(cells);
    const amount = amounts[kind].asked.fen(cells) || settled;
    return {
      kind,
      tradeNo: tradeNo.number(cells) ?? tradeNo.refuse(cells),
      refundNo: state.text(cells) === 'REFUND' ? refundNo.number(cells) : null,
      providerRef: providerRef.number(cells),
      at: time.instant(cells),
      ...signedAmounts(kind, { amount, settled, fee: fee.fen(cells) }),
    };
  }
  const lines = await mapSlices(rows, (slice) => slice.map(readLine));
  return { holder: [...holders][0] ?? null, lines };
}

/** The trade bill of type ALL. */
export const WECHAT_BILL: BillFormat = { telltale: '微信订单号', read: readTable };

export async function fetchWechatBill(call: WechatClient, day: string): Promise<BillOutcome> {
  try {
    const reply = await call.download('/pay/downloadbill', {
      bill_date: day.replaceAll('-', ''),
      bill_type: 'ALL',
    });
    const bill = await readBillAs(WECHAT_BILL, reply);
    if (bill) return { status: 'ready', bill };
    const refusal = REFUSAL.exec(reply.toString())?.[1] ?? 'the download is not a bill';
    return refusal === NO_BILL ? { status: 'none' } : unavailable(refusal);
  } catch (error) {
    return unavailable(error);
  }
}
