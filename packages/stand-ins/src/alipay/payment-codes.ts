import { randomInt } from 'node:crypto';

/** A code that starts with one of these behaves so, whatever the stand-in's mode. */
export const SAMPLE_CODE_PREFIXES = {
  success: '289901',
  pending: '289902',
  fail: '289903',
} as const;

export type SampleCodeKind = keyof typeof SAMPLE_CODE_PREFIXES;

const ORDINARY_PREFIX = '280000';

export const randomDigits = (count: number): string =>
  Array.from({ length: count }, () => randomInt(10)).join('');

/** A fresh 18-digit payment code. Without a kind, it does what the stand-in's mode says. */
export const samplePaymentCode = (kind?: SampleCodeKind): string =>
  (kind ? SAMPLE_CODE_PREFIXES[kind] : ORDINARY_PREFIX) + randomDigits(12);

export const isPaymentCode = (code: string): boolean => /^(2[5-9]|30)\d{14,22}$/.test(code);

export const sampleKindOf = (code: string): SampleCodeKind | undefined =>
  (['success', 'pending', 'fail'] as const).find((kind) =>
    code.startsWith(SAMPLE_CODE_PREFIXES[kind]),
  );
