import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  connectTo,
  network,
  open,
  PATIENCE,
  press,
  sees,
  type,
  withBackstage,
} from '../testing/phone';

const ask = withBackstage('backstage.mts');
let setting;
beforeAll(async () => {
  setting = await ask('setting');
});

async function showCamera(data) {
  const camera = await screen.findByTestId('camera', {}, PATIENCE);
  fireEvent(camera, 'barcodeScanned', { data });
}

async function scanIntoCart(imei) {
  await press('用相机扫码');
  await showCamera(imei);
  await sees('已选 1 件，¥2,999.00');
  await press('完成');
  await press('收款');
  await sees('应收');
}

test('an assistant gives the server address, signs in, scans a phone and is paid by Alipay', async () => {
  await connectTo(setting.url);
  await type('公司代码', setting.companyCode);
  await type('手机号或工号', setting.login);
  await type('密码', setting.password);
  await press('登录');
  await press('扫码开单');
  await sees(/^库存 3/);

  await scanIntoCart(setting.imeis[0]);
  await showCamera(setting.paymentCode);
  await sees('收款成功');
  expect(await ask('phonesInStock')).toBe(2);
  await press('下一单');
});

test('check 11: offline, WeChat Pay is blocked and a cash sale is queued', async () => {
  open('/sell');
  network.isUp = false;
  await scanIntoCart(setting.imeis[1]);
  await press('微信支付');
  await sees('扫码收款需要联网');
  await press('¥2,999.00');
  await sees('离线 · 1 单未同步');
  expect(await ask('phonesInStock')).toBe(2);
});

test('check 6: the phone prints that sale straight over TCP, and offers Retry while the printer is off', async () => {
  open('/sell');
  await press('打印小票');
  await ask('printerOff');
  await press(/^打印$/);
  await sees('无法连接打印机');
  await ask('printerOn');
  await press('重试');
  await sees('已发送到打印机');

  const [{ text, qr, bitmaps }] = await ask('printed');
  for (const words of ['华为 Mate 70', setting.imeis[1], '￥2,999.00'])
    expect(text).toContain(words);
  expect(qr).toBe('https://example.com/');
  expect(bitmaps[0]).toMatchObject({ width: 64, height: 32 });
});

test('the queued sale is sent when the network is back', async () => {
  open('/queue');
  network.isUp = true;
  await sees('全部已同步');
  await waitFor(async () => expect(await ask('phonesInStock')).toBe(1), PATIENCE);
});
