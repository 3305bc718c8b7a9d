import { Problem } from '@phone-retail/core';
import type { PickOptions } from './contract';

export function refuseIfTooLarge(size: number, { maxBytes = Infinity }: PickOptions): void {
  if (size > maxBytes) throw new Problem('too_large');
}
