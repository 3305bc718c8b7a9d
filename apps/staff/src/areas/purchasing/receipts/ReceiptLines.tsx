import { useLingui } from '@lingui/react/macro';
import {
  api,
  codesOf,
  hasBroughtGoods,
  isCorrectable,
  LIMITS,
  type StockReceipt,
  type StockReceiptLine,
} from '@phone-retail/core';
import { useDeferredValue, useState } from 'react';
import { PrintLabelsButton } from '@/areas/labels';
import { ScanField } from '@/areas/scanning';
import { useApiPages, useCan, useCollection } from '@/data';
import { Badge, EmptyState, Money, PagedList, Pane, Text } from '@/ui';
import { LineCorrectionSheet } from './LineCorrectionSheet';

export function ReceiptLines({ receipt }: { receipt: StockReceipt }) {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const [correcting, setCorrecting] = useState<StockReceiptLine | null>(null);
  const q = useDeferredValue(query).slice(0, 64);
  const pages = useApiPages(api.listStockReceiptLines, {
    receiptId: receipt.id,
    q,
    limit: LIMITS.pageSize,
  });
  const mayCorrect = useCan('purchasing.manage') && isCorrectable(receipt);

  const figuresOf = ({ unitId, qty, unitCost, faulty }: StockReceiptLine) => (
    <>
      {unitCost !== undefined && <Money bold fen={unitCost} struck={qty === 0} />}
      {!unitId && qty > 0 && <Text muted>× {qty}</Text>}
      {qty === 0 && <Badge label={t`Struck out`} />}
      {faulty && <Badge tone="danger" label={t`Faulty stock`} />}
    </>
  );
  const header = (
    <ScanField
      label={t`Product or IMEI`}
      hint={mayCorrect ? t`Tap a line to correct it` : undefined}
      value={query}
      onChangeText={setQuery}
      onScan={setQuery}
    />
  );
  return (
    <Pane
      scroll={false}
      header={header}
      footer={hasBroughtGoods(receipt) && <LabelsForLines lines={pages.items} />}
    >
      <PagedList
        label={t`Goods`}
        pages={pages}
        row={(line) => ({
          title: line.name,
          subtitle: codesOf(line).join(' ') || undefined,
          trailing: figuresOf(line),
        })}
        onPress={
          mayCorrect
            ? (line) => setCorrecting(line.unitId && line.qty === 0 ? null : line)
            : undefined
        }
        empty={<EmptyState icon="search" title={t`Nothing on this receipt matches`} />}
      />
      {correcting && (
        <LineCorrectionSheet
          receiptId={receipt.id}
          line={correcting}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Pane>
  );
}

function LabelsForLines({ lines }: { lines: readonly StockReceiptLine[] }) {
  const listed = new Set(lines.filter(({ qty }) => qty > 0).map(({ productId }) => productId));
  return (
    <PrintLabelsButton products={useCollection('products').filter(({ id }) => listed.has(id))} />
  );
}
