import type { Permission } from '@phone-retail/core';
import type { Work } from '../platform';
import type { CellType } from './cells';
import type { Findings } from './findings';

export interface Field<Value = unknown> {
  /** The template's heading, and then the other names that files give this column, likeliest first. */
  names: readonly [string, ...string[]];
  type: CellType<Value>;
  /** The template's explanation. */
  hint?: string;
  /** Without it, the field is neither offered nor read. */
  permission?: Permission;
  /** A merged cell holds the total of its rows, which is true of none of them. It is not read. */
  isTotal?: boolean;
}

export type Fields = Record<string, Field>;

/** A row whose cells could all be read. An empty cell leaves its field out. */
export type Entry<Of extends Fields> = { row: number } & {
  [Name in keyof Of]?: Of[Name] extends Field<infer Value> ? Value : never;
};

/** An import at work, with the rights of the person behind it. */
export interface Run {
  importId: string;
  userId: string;
  fileName: string;
  /** For the rows that name no store. */
  storeId: string;
  /** Whose statement it is. */
  partyId: string | null;
  storeIds: readonly string[];
  timeZone: string;
  permissions: readonly Permission[];
}

/** Writes what was planned, telling its progress from 0 to 1, and gives what would undo it. */
export type Apply<Undo> = (progress: (share: number) => Promise<void>) => Promise<Undo>;

/** All that is particular to one kind of import. The pipeline does the rest. */
export interface Kind<Of extends Fields = Fields, Undo = unknown> {
  title: string;
  permission?: Permission;
  fields: Of;
  /** Of each group, at least one field must have a column. */
  needs: readonly (readonly string[])[];
  /** Whether the same rows mean something else in another store. */
  dependsOnStore?(entry: Entry<Of>): boolean;
  /** Says in `findings` what would become of each entry. It changes nothing. */
  plan(work: Work, run: Run, entries: Entry<Of>[], findings: Findings): Promise<Apply<Undo>>;
  reverse(work: Work, run: Run, undo: Undo, reason: string): Promise<void>;
}

export const kind = <Of extends Fields, Undo>(declared: Kind<Of, Undo>) => declared as Kind;
