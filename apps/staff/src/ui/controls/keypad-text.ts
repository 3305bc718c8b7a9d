import { parseYuan } from '@phone-retail/core';

export type KeypadMode = 'amount' | 'pin';

/** The text after a key is pressed. A key that would spoil it changes nothing. */
export function pressKey(text: string, key: string, mode: KeypadMode, maxLength: number): string {
  if (key === 'Backspace') return text.slice(0, -1);
  if (text.length >= maxLength) return text;
  if (mode === 'pin') return text + key;

  const amount = (text + key).replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  return parseYuan(amount) === null ? text : amount;
}
