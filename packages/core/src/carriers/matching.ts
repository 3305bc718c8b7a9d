import type { Fen } from '../money';
import type { CarrierClaimKind } from './claims';

export interface StatedRow {
  /** Below zero for a clawback. */
  amount: Fen;
  /** Left out where the statement does not say. */
  kind?: CarrierClaimKind | undefined;
}

export interface OpenClaim {
  id: string;
  kind: CarrierClaimKind;
  expected: Fen;
  stated: Fen;
}

/** A row, or part of one. With no claim, nothing that was sold explains it. */
export interface StatedPart<Row> {
  row: Row;
  claimId: string | null;
  amount: Fen;
}

/**
 * Matches a statement's rows for one mobile number with that number's claims, oldest first.
 * A row that settles a claim exactly goes to it. The others fill the claims that differ in their
 * direction, oldest first, and what is left over goes to the newest claim that it can be for.
 */
export function matchStatement<Row extends StatedRow>(
  rows: readonly Row[],
  claims: readonly OpenClaim[],
): StatedPart<Row>[] {
  const open = claims.map((claim) => ({ ...claim, gap: claim.expected - claim.stated }));
  const candidatesFor = ({ kind }: Row) => open.filter((claim) => !kind || claim.kind === kind);
  const parts: StatedPart<Row>[] = [];
  function give(row: Row, claim: (typeof open)[number] | undefined, amount: Fen) {
    if (claim) claim.gap -= amount;
    parts.push({ row, claimId: claim?.id ?? null, amount });
  }

  const inexact = rows.filter((row) => {
    const settled = candidatesFor(row).find(({ gap }) => gap === row.amount);
    if (settled) give(row, settled, row.amount);
    return !settled;
  });
  for (const row of inexact) {
    const candidates = candidatesFor(row);
    const side = Math.sign(row.amount);
    let left = Math.abs(row.amount);
    for (const claim of candidates) {
      const part = Math.min(left, claim.gap * side);
      if (part <= 0) continue;
      give(row, claim, part * side);
      left -= part;
    }
    // A subsidy is a fixed sum, whereas commission goes on with the customer's bills.
    const newest = candidates.findLast(({ kind }) => kind === 'commission') ?? candidates.at(-1);
    if (left > 0) give(row, newest, left * side);
  }
  return parts;
}
