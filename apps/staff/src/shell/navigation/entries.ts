import type { IconName } from '@/ui';

export interface NavigationEntry {
  label: string;
  icon: IconName;
  href: string;
  /** The title that it stands under in the side bar. */
  group?: string;
  /** How many things wait there. */
  badge?: number;
  /** One of the phone's bottom tabs. */
  tab?: boolean;
  /** Left out of the rail and the side bar, as More is. */
  phoneOnly?: boolean;
}

export interface MenuProps {
  entries: readonly NavigationEntry[];
  current: NavigationEntry | undefined;
  onOpen: (href: string) => void;
}

/** The entry that a path belongs to: `/orders/42` belongs to `/orders`. */
export const entryAt = (entries: readonly NavigationEntry[], path: string) =>
  entries
    .filter(({ href }) => path === href || path.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length)[0];
