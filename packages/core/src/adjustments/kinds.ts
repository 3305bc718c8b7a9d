import * as z from 'zod';

export const AdjustmentKind = z.enum([
  'damage',
  'loss',
  'own_use',
  'found',
  'faulty',
  'repaired',
  'scrapped',
]);
export type AdjustmentKind = z.output<typeof AdjustmentKind>;
