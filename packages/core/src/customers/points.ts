import * as z from 'zod';
import { Id, Instant, Price } from '../api/fields';
import type { Fen } from '../money';

export const PointsRule = z.object({
  /** A point is earned for each so many fen paid. Null: none are earned. */
  earnEvery: Price.min(1).nullable(),
  /** The fen that one point takes off. */
  pointValue: Price.min(1),
});
export type PointsRule = z.output<typeof PointsRule>;

export const NO_POINTS: PointsRule = { earnEvery: null, pointValue: 1 };
export const Points = z.int().min(0).max(999_999_999);

export const pointsEarnedOn = (paid: Fen, { earnEvery }: PointsRule): number =>
  earnEvery ? Math.floor(paid / earnEvery) : 0;

export const PointEntry = z.object({
  id: Id,
  /** A refund's entry is `earned` or `spent` with the opposite sign. */
  kind: z.enum(['earned', 'spent', 'adjusted', 'merged']),
  points: z.int(),
  orderId: Id.nullable(),
  note: z.string(),
  at: Instant,
});
export type PointEntry = z.output<typeof PointEntry>;
