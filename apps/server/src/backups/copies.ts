import { KEY_BYTES, Vault } from '../platform';

/** One backup, as its file name describes it. */
export interface Copy {
  name: string;
  at: string;
  series: string;
  beforeUpgrade: boolean;
}

const NAME =
  /^phone-retail-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([0-9a-f]{8})(-before-upgrade)?\.age$/;

/** Tells this installation's copies from others in the same place. It outlasts a key's rotation. */
export const seriesOf = (masterKey: Buffer): string =>
  new Vault(masterKey.subarray(0, KEY_BYTES)).keyFor('backup-series').toString('hex', 0, 4);

export const nameOfCopy = ({ at, series, beforeUpgrade }: Omit<Copy, 'name'>): string =>
  `phone-retail-${at.replaceAll(':', '-')}-${series}${beforeUpgrade ? '-before-upgrade' : ''}.age`;

/** The backups among some file names, newest first; with a `series`, only those of that one. */
export function copiesAmong(names: readonly string[], series?: string): Copy[] {
  const copies = names.flatMap((name) => {
    const [, hour, minute, second, itsSeries, beforeUpgrade] = NAME.exec(name) ?? [];
    if (!itsSeries || (series && itsSeries !== series)) return [];
    const at = [hour, minute, second].join(':');
    return { name, at, series: itsSeries, beforeUpgrade: Boolean(beforeUpgrade) };
  });
  return copies.sort((a, b) => b.at.localeCompare(a.at));
}

/** The newest copy of each of so many periods stays. Counted, not aged: idle weeks cost no history. */
const KEPT = [
  { count: 6, periodOf: (at: string) => at },
  { count: 12, periodOf: (at: string) => at.slice(0, '2027-01-06T12'.length) },
  { count: 14, periodOf: (at: string) => at.slice(0, '2027-01-06'.length) },
  { count: 12, periodOf: (at: string) => at.slice(0, '2027-01'.length) },
];
const KEPT_BEFORE_UPGRADES = 3;

/** The copies that thinning removes, from a list that is newest first. */
export function surplusOf(copies: readonly Copy[]): Copy[] {
  const kept = new Set(copies.filter((copy) => copy.beforeUpgrade).slice(0, KEPT_BEFORE_UPGRADES));
  for (const { count, periodOf } of KEPT) {
    const periods = new Set<string>();
    for (const copy of copies) {
      if (periods.size === count) break;
      if (!periods.has(periodOf(copy.at))) kept.add(copy);
      periods.add(periodOf(copy.at));
    }
  }
  return copies.filter((copy) => !kept.has(copy));
}
