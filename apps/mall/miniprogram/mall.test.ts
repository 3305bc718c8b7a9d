// @vitest-environment jsdom
import simulate from 'miniprogram-simulate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';

let pageId;
beforeAll(async () => {
  const template = readFileSync(join(import.meta.dirname, 'pages/mall/mall.wxml'), 'utf8');
  vi.stubGlobal('Component', (definition) => (pageId = simulate.load({ ...definition, template })));
  await import('./pages/mall/mall');
});

/** Opens the page against a server that gives these answers in turn. */
async function open(...answers) {
  const asked = [];
  vi.stubGlobal('wx', {
    login: async () => ({ code: 'login-code' }),
    request({ data, success }) {
      asked.push(data);
      success(answers.shift());
    },
  });
  const page = simulate.render(pageId);
  page.attach(document.createElement('div'));
  await simulate.sleep(0);
  const share = async (detail) => {
    page.querySelector('.share').dispatchEvent('getphonenumber', { detail });
    await simulate.sleep(0);
  };
  return { page, asked, share };
}
const known = { statusCode: 200, data: { path: '/mall/ABC123/enter?pass=p' } };
const unknown = { statusCode: 200, data: { path: null } };

test('someone whom the shop knows goes straight into the mall', async () => {
  const { page } = await open(known);
  expect([page.data.url, page.querySelector('.door')]).toEqual([
    'https://shop.example.com/mall/ABC123/enter?pass=p',
    undefined,
  ]);
});

test('a newcomer is asked for their number, and may decline', async () => {
  const { page, asked, share } = await open(unknown, known);
  await share({ errMsg: 'getPhoneNumber:fail user deny' });
  expect(page.querySelector('.mall')).toBeUndefined();

  await share({ code: 'phone-code' });
  expect(asked).toEqual([
    { loginCode: 'login-code' },
    { loginCode: 'login-code', phoneCode: 'phone-code' },
  ]);
  expect(page.querySelector('.mall')).toBeDefined();
});

test('a refusal is said, and browsing still works', async () => {
  const { page } = await open({ statusCode: 401, data: {} });
  expect(page.querySelector('.hint').dom.textContent).toContain('登录没有成功');
  page.querySelector('.browse').dispatchEvent('tap');
  await simulate.sleep(0);
  expect(page.data.url).toBe('https://shop.example.com/mall/ABC123');
});
