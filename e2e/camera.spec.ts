import { I1 } from '@phone-retail/server/testing';
import { mkdirSync } from 'node:fs';
import { CHROMIUM } from './support/chromium';
import { filmBarcode } from './support/fake-camera';
import { expect, test } from './support/fixtures';

test.use({
  async launchOptions({ browserName }, use, { project, workerIndex }) {
    const video = `${project.outputDir}/${browserName}-camera-${workerIndex}.y4m`;
    mkdirSync(project.outputDir, { recursive: true });
    filmBarcode(I1, video);
    const camera = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ];
    await use({ ...CHROMIUM, args: [...CHROMIUM.args, ...camera] });
  },
});

test("the camera reads a box's IMEI into one line, with no network", async ({ shop, signedIn }) => {
  const till = await signedIn(shop.assistant, '/sell', { permissions: ['camera'] });
  await till.installed();
  await till.goOffline();
  await till.tap('用相机扫码');
  await till.sees('已选 1 件，¥2,999.00');
  await till.tap('完成');
  await expect(till.text(I1)).toHaveCount(1);
});
