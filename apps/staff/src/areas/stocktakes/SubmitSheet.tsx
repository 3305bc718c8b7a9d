import { useLingui } from '@lingui/react/macro';
import { api, MINUTE, type Stocktake, type StocktakeTotals } from '@phone-retail/core';
import { useState } from 'react';
import { command, till } from '@/data';
import { Banner, Button, RadioRow, Section, Sheet, Text, TextField, useAction } from '@/ui';
import { waitingCounts } from './useCountQueue';
import { Totals } from './Display';

interface SubmitSheetProps {
  stocktake: Stocktake;
  totals: StocktakeTotals;
  onClose: () => void;
}

export function SubmitSheet({ stocktake: { id: stocktakeId }, totals, onClose }: SubmitSheetProps) {
  const { t } = useLingui();
  const [uncountedAsZero, setUncountedAsZero] = useState(false);
  const [note, setNote] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);
  const { busy, run } = useAction(setRefusal);
  const { uncounted, unknownCodes } = totals;

  async function submit() {
    await till.outbox.send();
    await till.outbox.load();
    if (waitingCounts(stocktakeId).length > 0)
      return setRefusal(t`This device's counts have not all been sent. Try again.`);
    // Setting a whole store to zero is worked out product by product.
    await command(
      api.submitStocktake,
      { stocktakeId, uncountedAsZero, note },
      { deadlineMs: MINUTE },
    );
    onClose();
  }

  return (
    <Sheet
      open
      title={t`Finish counting`}
      onClose={onClose}
      footer={
        <>
          {refusal && <Banner tone="danger" message={refusal} />}
          <Button
            variant="primary"
            size="large"
            label={t`Submit for approval`}
            loading={busy}
            onPress={() => run(submit)}
          />
        </>
      }
    >
      <Totals totals={totals} />
      {uncounted > 0 && (
        <Section title={t`${uncounted} products are not counted`}>
          <RadioRow
            label={t`Leave their stock as it is`}
            value={!uncountedAsZero}
            onChange={() => setUncountedAsZero(false)}
          />
          <RadioRow
            label={t`Count them as 0`}
            hint={t`They are not in the store, and will be written off.`}
            value={uncountedAsZero}
            onChange={() => setUncountedAsZero(true)}
          />
        </Section>
      )}
      {unknownCodes > 0 && (
        <Banner
          tone="warning"
          message={t`${unknownCodes} scanned IMEIs are not on the books. Receive them to sell them.`}
        />
      )}
      <TextField label={t`Note`} maxLength={200} value={note} onChange={setNote} />
      <Text variant="secondary" muted>
        {t`Check first that every colleague's device is online and has sent its counts.`}
      </Text>
    </Sheet>
  );
}
