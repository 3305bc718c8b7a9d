import { changeFrom, effectOf, type Approval, type Stocktake } from '@phone-retail/core';
import { loadStaffMember } from '../accounts';
import type { ApprovalKind } from '../approvals';
import { found, type Work } from '../platform';
import { bringIn, lockShelf, lockUnitsById, updateUnits, type Movement } from '../stock';
import { DIFFERS, linesOf, refreshLines, retally, saveLines } from './lines';
import { lockStocktake, takeBackSubmission, updateStocktake } from './stocktakes';
import type { LineRow } from './tables';

/** Only the goods that differ are locked, so the rest of the store sells on during a large posting. */
async function lockDifferences(work: Work, stocktake: Stocktake): Promise<LineRow[]> {
  await refreshLines(work, stocktake);
  const lines = await linesOf(work, stocktake)
    .select(['productId', 'findings'])
    .where(DIFFERS)
    .execute();
  await lockUnitsById(
    work,
    lines.flatMap(({ findings }) => findings.map(({ unitId }) => unitId)),
  );
  await lockShelf(work, stocktake.storeId, lines);
  return retally(
    work,
    stocktake,
    lines.map(({ productId }) => productId),
  );
}

/** A unit leaves another store's books only on the word of someone who answers for that store too. */
function withinReach(line: LineRow, storeIds: readonly string[]): LineRow {
  if (line.findings.length === 0) return line;
  const findings = line.findings.map((finding) =>
    finding.kind === 'elsewhere' && !storeIds.includes(finding.storeId)
      ? { ...finding, posts: false }
      : finding,
  );
  return { ...line, ...changeFrom(findings), findings };
}

function movementsOf({ productId, findings, change, value }: LineRow, storeId: string): Movement[] {
  if (findings.length === 0) {
    return change === 0 ? [] : [{ productId, storeId, unitId: null, qty: change, value }];
  }
  return findings
    .filter(({ posts }) => posts)
    .flatMap((finding) => {
      const here = { productId, storeId, unitId: finding.unitId, ...effectOf(finding) };
      if (finding.kind !== 'elsewhere') return here;
      return [{ ...here, storeId: finding.storeId, qty: -1, value: -here.value }, here];
    });
}

async function post(work: Work, stocktake: Stocktake, { approverId }: Approval): Promise<void> {
  const { id: refId, storeId } = stocktake;
  const approver = found(await loadStaffMember(work, approverId ?? ''));
  const differences = await lockDifferences(work, stocktake);
  const lines = differences.map((line) => withinReach(line, approver.storeIds));
  saveLines(
    work,
    lines.filter(({ findings }) => findings.length > 0),
  );

  const movements = lines.flatMap((line) => movementsOf(line, storeId));
  const unitsMoved = (by: number) =>
    movements.flatMap(({ unitId, storeId, qty }) =>
      unitId && qty === by ? { id: unitId, storeId } : [],
    );
  updateUnits(work, unitsMoved(-1), { status: 'gone' });
  updateUnits(work, unitsMoved(1), { status: 'in_stock', storeId });
  await bringIn(work, { reason: 'stocktake', refId, happenedAt: work.now }, movements);
  updateStocktake(work, stocktake, { status: 'posted', closedAt: work.now });
}

export const stocktakeApproval: ApprovalKind<'stocktake'> = {
  raisedWith: 'stock.count',
  covers: () => true,
  lock: lockStocktake,
  async decided(work, approval) {
    const stocktake = await lockStocktake(work, approval.refId);
    if (approval.status === 'approved') await post(work, stocktake, approval);
    else await takeBackSubmission(work, stocktake, 'rejected');
  },
};
