import { useLingui } from '@lingui/react/macro';
import { costOfLine, isProblem, sum } from '@phone-retail/core';
import { useState } from 'react';
import { ProductPicker } from '@/areas/catalog';
import { useCan } from '@/data';
import {
  Banner,
  Button,
  EmptyState,
  KeyValue,
  Money,
  Pane,
  Section,
  TextField,
  useAction,
  useLayout,
} from '@/ui';
import type { Booked } from '../book-once';
import { SupplierChoice } from '../suppliers/SupplierChoice';
import { DraftLineCard } from './DraftLineCard';
import { PasteSheet } from './PasteSheet';
import type { DeliveryScans } from './useDeliveryScans';
import type { ReceiptDraft } from './useReceiptDraft';

interface DraftPaneProps {
  draft: ReceiptDraft;
  scans: DeliveryScans;
  onBooked: (booked: Booked) => void;
}

export function DraftPane({ draft, scans, onBooked }: DraftPaneProps) {
  const { t } = useLingui();
  const seesCost = useCan('cost.view');
  const [refusal, setRefusal] = useState<string | null>(null);
  const isPhone = useLayout() === 'phone';
  const [sheet, setSheet] = useState<'paste' | 'product' | null>(null);
  const { busy, run } = useAction(setRefusal);
  const { lines } = draft;
  const [current] = lines;
  const count = sum(lines.map((line) => line.qty));

  function whatIsMissing() {
    const empty = lines.find((line) => line.qty === 0)?.name;
    const unpriced = seesCost && lines.find((line) => line.unitCost === null)?.name;
    if (scans.undecided) return t`First say whether each phone has two IMEIs.`;
    if (empty) return t`Scan the IMEIs of ${empty}, or remove it.`;
    return unpriced ? t`Enter the cost of ${unpriced}.` : null;
  }
  async function submit() {
    const missing = whatIsMissing();
    setRefusal(missing);
    if (missing) return;
    try {
      onBooked(await draft.submit());
    } catch (error) {
      // The server names only the first unit that it objects to.
      if (isProblem(error, 'unit_already_in_stock', 'unit_wrong_product')) await scans.recheck();
      throw error;
    }
  }

  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal} />}
      {seesCost && current && (
        <KeyValue
          flush
          label={t`Total cost`}
          value={<Money variant="title" fen={sum(lines.map(costOfLine))} />}
        />
      )}
      <Button
        variant="primary"
        size="large"
        label={t`Receive ${count}`}
        disabled={!current}
        loading={busy}
        onPress={() => run(submit)}
      />
    </>
  );
  return (
    <Pane footer={footer}>
      <Section>
        <SupplierChoice
          optional
          value={draft.supplier}
          onChange={(supplier) => draft.edit({ supplier })}
        />
      </Section>
      {lines.map((line) => (
        <DraftLineCard
          key={line.productId}
          line={line}
          isCurrent={line === current}
          onChange={draft.replace}
          onResume={() => draft.makeCurrent(line)}
          onPaste={() => setSheet('paste')}
          onRemove={() => draft.remove(line.productId)}
        />
      ))}
      {isPhone && (
        <Button icon="plus" label={t`Another product`} onPress={() => setSheet('product')} />
      )}
      {current ? (
        <TextField
          label={t`Note`}
          placeholder={t`Such as the delivery note's number`}
          maxLength={200}
          value={draft.note}
          onChange={(note) => draft.edit({ note })}
        />
      ) : (
        <EmptyState
          icon="package-plus"
          title={t`Scan or choose a product`}
          message={t`For phones, then scan each IMEI.`}
        />
      )}
      {sheet === 'paste' && current && (
        <PasteSheet line={current} onAdd={scans.takeList} onClose={() => setSheet(null)} />
      )}
      {sheet === 'product' && (
        <ProductPicker
          title={t`Another product`}
          only={({ service }) => !service}
          onPick={(product) => {
            setSheet(null);
            scans.takeProduct(product);
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </Pane>
  );
}
