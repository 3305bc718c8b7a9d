import { addMonths, dayOf, monthOf } from '@phone-retail/core';
import type { Command } from '../platform';
import { allRules, lastClosed } from './rules';

/** How far the months have been closed. */
export interface Books {
  closed: { month: string; closedAt: string } | undefined;
  /** The one after that, or else the first rule's. Absent while there has been no rule. */
  firstOpen: string | undefined;
  /** The same once it is over, and so can be closed. */
  dueMonth: string | null;
}

export async function loadBooks(command: Command): Promise<Books> {
  const [closed, rules] = await Promise.all([lastClosed(command), allRules(command).execute()]);
  const firstDay = rules.at(-1)?.validFrom;
  const firstOpen = closed ? addMonths(closed.month, 1) : firstDay && monthOf(firstDay);
  const thisMonth = monthOf(dayOf(command.now, command.actor.timeZone));
  return { closed, firstOpen, dueMonth: firstOpen && firstOpen < thisMonth ? firstOpen : null };
}

export const isClosed = ({ closed }: Books, month: string): boolean =>
  closed !== undefined && month <= closed.month;
