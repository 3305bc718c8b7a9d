import type { Fen } from '@phone-retail/core';

export interface Point {
  label: string;
  value: number;
  onPress?: () => void;
}

/** Bars only. Words are ordinary text around them, since Skia has no Chinese font of its own. */
export interface BarsProps {
  values: readonly number[];
  range: Range;
  width: number;
  height: number;
  color: string;
  horizontal?: boolean;
}

export type Range = [low: number, high: number];

/** Always holds zero, where the bars start. */
export const rangeOf = (values: readonly number[]): Range => [
  Math.min(0, ...values),
  Math.max(values.some((value) => value < 0) ? 0 : 1, ...values),
];

/** Each bar stands in the middle of an equal slot. */
export const thicknessIn = (slot: number) => Math.min(slot * 0.6, 40);

const YUAN = 100;

/** Round amounts that enclose the values, highest first. */
export function ticksFor(amounts: readonly Fen[]): Fen[] {
  const [low, high] = rangeOf(amounts);
  const least = Math.max((high - low) / 4, YUAN);
  const power = 10 ** Math.floor(Math.log10(least));
  // Not 5: victory-native would round a range of 15 up again, and its bars would miss the lines.
  const step = power * ([1, 2, 4].find((factor) => factor * power >= least) ?? 10);
  const [bottom, top] = [Math.floor(low / step), Math.ceil(high / step)];
  return Array.from({ length: top - bottom + 1 }, (_, index) => (top - index) * step);
}

const UNITS = {
  chinese: { 亿: 1e8, 万: 1e4 },
  english: { M: 1e6, k: 1e3 },
};

/** "12万". Hermes lacks the compact notation of `Intl` on iOS. */
export function shortYuan(fen: Fen, locale: string): string {
  const yuan = fen / YUAN;
  const units = Object.entries(locale === 'en' ? UNITS.english : UNITS.chinese);
  const [unit, size] = units.find(([, least]) => Math.abs(yuan) >= least) ?? ['', 1];
  return `${Number((yuan / size).toFixed(1))}${unit}`;
}
