import * as z from 'zod';
import { Amount, Id, requiredText } from '../api/fields';
import { CustomerSource } from './customer';

export const MAX_TAGS = 100;

const Months = z.int().min(0).max(240);

/** A customer has a rule's tag for as long as all of its conditions hold. Returned goods do not count. */
export const TagRule = z.object({
  /** Has bought this brand. With a phone's age, that phone is of this brand. */
  brand: requiredText(40).optional(),
  minSpent: Amount.optional(),
  /** Has bought before, and not within this many days. */
  idleDays: z.int().min(1).max(3650).optional(),
  source: CustomerSource.optional(),
  /** Their latest phone was bought between this many months ago and that many. */
  phoneMonthsFrom: Months.optional(),
  phoneMonthsTo: Months.optional(),
});
export type TagRule = z.output<typeof TagRule>;

export const TagColor = z.enum(['grey', 'amber', 'green', 'red']);
export type TagColor = z.output<typeof TagColor>;

export const TagFields = z.object({
  name: requiredText(20),
  color: TagColor.default('grey'),
  /** Without one, the tag is given by hand. */
  rule: TagRule.nullish(),
});

export const Tag = z.object({
  id: Id,
  name: z.string(),
  color: TagColor,
  rule: TagRule.nullable(),
  createdBy: Id,
});
export type Tag = z.output<typeof Tag>;

/** The customers who have any, or all, of some tags. */
export const Audience = z.object({
  tagIds: z.array(Id).max(20),
  match: z.enum(['any', 'all']).default('any'),
});
export type Audience = z.output<typeof Audience>;
