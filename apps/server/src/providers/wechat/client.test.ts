import { expect, test } from 'vitest';
import { signFields } from './client';

test("the signature agrees with WeChat's published example", () => {
  const fields = {
    appid: 'wxd930ea5d5a258f4f',
    mch_id: '10000100',
    device_info: '1000',
    body: 'test',
    nonce_str: 'ibuaiVcKdpRxkhJA',
    attach: '',
  };
  expect(signFields(fields, '192006250b4c09247ec02edce69f6a2d', 'MD5')).toBe(
    '9A0A8659F005D6984697E2CA0A9CF3B7',
  );
});
