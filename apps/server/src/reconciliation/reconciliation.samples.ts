import { api, DAY } from '@phone-retail/core';
import { wechatBillText } from '@phone-retail/stand-ins';
import type { Samples, World } from '../testing/samples';

function upload({ server, unique }: World) {
  const stray = {
    state: 'SUCCESS',
    transactionId: `4200${unique()}`,
    outTradeNo: unique(),
    body: '二维码收款',
    fen: 19900,
    at: new Date(Date.now() - 2 * DAY),
  } as const;
  return { file: Buffer.from(wechatBillText(server.wechat.account, [stray])).toString('base64') };
}

const billId = async (world: World) => ({
  billId: (await world.owner.call(api.uploadBill, upload(world))).items[0].id,
});

export default {
  listBills: (world) => billId(world).then(() => ({})),
  getBill: billId,
  uploadBill: upload,
  collectBills: () => ({}),
  fetchBill: billId,
  listBillDifferences: billId,
  async settleBillDifference(world) {
    const { items } = await world.owner.call(api.listBillDifferences, await billId(world));
    return { differenceId: items.at(-1).id, note: '收款码' };
  },
} satisfies Samples;
