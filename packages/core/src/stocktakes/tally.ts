import { sum, type Fen } from '../money';
import { codesOf, type Unit } from '../stock/api';
import { costOfTaking } from '../stock/cost';
import type { MovementReason } from '../stock/movements';
import type { CountEntry, UnitFinding } from './stocktake';

/** Of one product's entries, oldest first, those that still count. */
export function standingEntries<Entry extends Pick<CountEntry, 'kind' | 'undone'>>(
  entries: readonly Entry[],
): Entry[] {
  const kept = entries.filter(({ undone }) => !undone);
  const recount = kept.map(({ kind }) => kind).lastIndexOf('total');
  return kept.slice(Math.max(0, recount));
}

export interface Tally {
  expected: number;
  counted: number;
  change: number;
  value: Fen;
  findings: UnitFinding[];
}

/** Goods without serial numbers. Pieces lost or found go at the level's average cost. */
export function tallyPieces(
  { expected, counted }: Pick<Tally, 'expected' | 'counted'>,
  level: { qty: number; value: Fen },
  usualCost: Fen,
): Tally {
  const change = counted - expected;
  const value =
    change < 0
      ? 0 - costOfTaking(level, -change, usualCost)
      : change * costOfTaking(level, 1, usualCost);
  return { expected, counted, change, value, findings: [] };
}

/** A unit that was scanned, or that the store's books hold. Its times are ISO instants in UTC. */
export interface UnitInCount extends Omit<Unit, 'cost'> {
  cost: Fen;
  scannedAt: string | null;
  /** When it last came or went anywhere, and why. */
  movedAt: string;
  movedFor: MovementReason;
  /** When it last left the store that is being counted. */
  leftAt: string | null;
}

function strayKind({ status, movedFor }: UnitInCount): UnitFinding['kind'] {
  if (status === 'in_stock') return 'elsewhere';
  if (status !== 'gone') return status;
  // What went back to its supplier was credited, so only a receipt may bring it in again.
  const sentBack = movedFor === 'supplier_return' || movedFor === 'receipt_correction';
  return sentBack ? 'sent_back' : 'written_off';
}

export const effectOf = ({ kind, cost = 0 }: UnitFinding) =>
  kind === 'missing' ? { qty: -1, value: -cost } : { qty: 1, value: cost };

/** What posting these findings does to the store. */
export function changeFrom(findings: readonly UnitFinding[]): Pick<Tally, 'change' | 'value'> {
  const effects = findings.filter(({ posts }) => posts).map(effectOf);
  return {
    change: sum(effects.map(({ qty }) => qty)),
    value: sum(effects.map(({ value }) => value)),
  };
}

/** One serial-tracked product, whose count began at `countedAt`. Later trade makes no difference. */
export function tallyUnits(
  units: readonly UnitInCount[],
  { storeId, countedAt }: { storeId: string; countedAt: string },
): Tally {
  const findings: UnitFinding[] = [];
  let matched = 0;
  for (const unit of units) {
    const { id: unitId, scannedAt, movedAt, leftAt, cost } = unit;
    const named = { unitId, code: codesOf(unit)[0] ?? '', storeId: unit.storeId, cost };
    const isHere = unit.status === 'in_stock' && unit.storeId === storeId;
    // A reserved unit is in a customer's hand, and its order must still be able to take it.
    const isAtRestSince = (time: string) => movedAt <= time && !unit.reservedBy;

    if (!scannedAt) {
      if (isHere && isAtRestSince(countedAt)) {
        findings.push({ ...named, kind: 'missing', posts: true });
      }
    } else if (isHere || (leftAt !== null && leftAt > scannedAt)) {
      matched++;
    } else {
      const kind = strayKind(unit);
      const posts = (kind === 'elsewhere' || kind === 'written_off') && isAtRestSince(scannedAt);
      findings.push({ ...named, kind, posts });
    }
  }

  const missing = findings.filter(({ kind }) => kind === 'missing').length;
  const strays = findings.filter(({ kind }) => kind !== 'missing' && kind !== 'faulty').length;
  const figures = { expected: matched + missing, counted: matched + strays };
  return { ...figures, ...changeFrom(findings), findings };
}
