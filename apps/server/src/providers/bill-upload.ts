import { BillProvider, Problem } from '@phone-retail/core';
import { ALIPAY_BILL } from './alipay/bills';
import { readBillAs } from './bill-files';
import type { ProviderBill } from './bills';
import { WECHAT_BILL } from './wechat/bills';

const FORMATS = { wechat: WECHAT_BILL, alipay: ALIPAY_BILL };

/** Reads a file from either provider, or throws the problem that says what is wrong with it. */
export async function readBillFile(
  bytes: Buffer,
): Promise<ProviderBill & { provider: BillProvider }> {
  for (const provider of BillProvider.options) {
    const bill = await readBillAs(FORMATS[provider], bytes);
    if (bill) return { ...bill, provider };
  }
  throw new Problem('bill_unrecognised');
}
