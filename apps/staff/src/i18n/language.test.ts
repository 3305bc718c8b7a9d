import { i18n, setLanguage } from './language';

test('starts in Chinese, and words English from the source string', () => {
  expect(i18n.locale).toBe('zh-CN');
  setLanguage('en');
  expect(i18n._({ id: 'left', message: '{count} left', values: { count: 3 } })).toBe('3 left');
});
