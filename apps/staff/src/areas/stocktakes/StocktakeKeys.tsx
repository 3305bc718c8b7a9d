import { useLingui } from '@lingui/react/macro';
import { api, type Stocktake, type StocktakeTotals } from '@phone-retail/core';
import { useState } from 'react';
import { ApproveByPin, DecisionKeys } from '@/areas/approvals';
import { command, useApi, useCan, useWorkplace } from '@/data';
import { Button, confirm, IconButton, toast, useAction } from '@/ui';
import { SubmitSheet } from './SubmitSheet';

interface KeysProps {
  stocktake: Stocktake;
  /** Undefined with no network. */
  totals: StocktakeTotals | undefined;
}

/** The next step of a stocktake that is under way. */
export function StocktakeKeys({ stocktake, totals }: KeysProps) {
  const { t } = useLingui();
  const { id: stocktakeId, status, approvalId } = stocktake;
  const counts = useCan('stock.count');
  const decides = useCan('stock.approve') && status === 'submitted';
  const approval = useApi(api.getApproval, decides && approvalId ? { approvalId } : null).data;
  const [isSubmitting, setSubmitting] = useState(false);
  const { busy, run } = useAction();

  if (decides) return approval && <DecisionKeys approval={approval} onDecided={() => undefined} />;
  if (!counts) return null;

  const reopen = {
    loading: busy,
    onPress: () => run(() => command(api.reopenStocktake, { stocktakeId })),
  };
  if (status === 'rejected')
    return <Button variant="primary" size="large" label={t`Recount`} {...reopen} />;
  if (status === 'submitted' && approvalId) {
    return (
      <>
        <Button label={t`Take back and go on counting`} {...reopen} />
        <ApproveByPin approvalId={approvalId} type="stocktake" />
      </>
    );
  }
  return (
    <>
      <Button
        variant="primary"
        size="large"
        label={t`Finish counting`}
        dimmed={!totals}
        onPress={() =>
          totals ? setSubmitting(true) : toast.error(t`Submitting needs a connection.`)
        }
      />
      {isSubmitting && totals && (
        <SubmitSheet stocktake={stocktake} totals={totals} onClose={() => setSubmitting(false)} />
      )}
    </>
  );
}

export function CancelKey({ stocktake }: { stocktake: Stocktake }) {
  const { t } = useLingui();
  const isOwn = useWorkplace().userId === stocktake.openedBy;
  const [counts, approves] = [useCan('stock.count'), useCan('stock.approve')];
  const { run } = useAction();
  if (stocktake.closedAt || !counts || !(isOwn || approves)) return null;

  async function cancel() {
    const isSure = await confirm({
      title: t`Cancel this stocktake?`,
      message: t`Nobody's counts will be posted, and the stock stays as it is.`,
      confirmLabel: t`Cancel the stocktake`,
      cancelLabel: t`Keep the stocktake`,
      danger: true,
    });
    if (isSure) await command(api.cancelStocktake, { stocktakeId: stocktake.id });
  }
  return <IconButton icon="trash" label={t`Cancel the stocktake`} onPress={() => run(cancel)} />;
}
