import { api } from '@phone-retail/core';
import { I1, I2 } from '@phone-retail/server/testing';
import { expect, test } from './support/fixtures';

const SCREENS =
  '/ /more /sell /orders /stock /prices /receiving /products /products/new /reports /reports?view=stock /reports?view=targets /approvals /wholesale /carriers /deposits /deposits/new /subsidies /subsidies/batches /subsidies/schemes /tasks /tasks/new /commission /commission/rules /commission/new-rule /audit /settings/robots /settings/download /flags /refunds /queue /account /choose-store /settings /messages /posters /settings/mall /settings/mall-products /customers /tags /coupons /coupons/new /settings/points /refunds/earlier /settings/devices /settings/backups /settings/stores /settings/staff /settings/roles /settings/phone /settings/payments /settings/templates /settings/templates/new /settings/printers';

test('@tour every screen opens, fits the width and passes axe', async ({ shop, signedIn }) => {
  test.slow();
  const sale = (imei, more) => ({
    storeId: shop.storeA,
    lines: [{ productId: shop.phone.id, qty: 1, imei, ...more }],
  });
  const paid = await shop.assistant.call(api.createOrder, {
    ...sale(I1),
    payments: [{ method: 'cash', amount: 299900 }],
  });
  await shop.assistant.call(api.createOrder, sale(I2, { discountPct: 10 }));

  const till = await signedIn(shop.owner);
  for (const path of [
    ...SCREENS.split(' '),
    `/orders/${paid.id}`,
    `/receipt/${paid.id}`,
    `/return/${paid.id}`,
    `/correct/${paid.id}`,
  ]) {
    await till.open(path).then(() => till.synced());
    await expect(till.text('加载中…')).toHaveCount(0);
    await till.passesAxe();
  }
});
