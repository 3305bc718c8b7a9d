import { useLingui } from '@lingui/react/macro';
import {
  api,
  formatMoney,
  isCorrectable,
  isReversible,
  type CorrectedReceipt,
  type ReceiptCorrection,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { command, useCan, useDateTime, useNames } from '@/data';
import { KeyValue, ListRow, Money, Pane, Section, Stack, Text } from '@/ui';
import { ReasonSheet } from '../ReasonSheet';
import { SupplierChoice } from '../suppliers/SupplierChoice';
import { ReceiptBadge } from './ReceiptBadge';

interface SheetProps {
  receipt: CorrectedReceipt;
  onClose: () => void;
}

export function ReceiptFacts({ receipt }: { receipt: CorrectedReceipt }) {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<'supplier' | 'reversal' | null>(null);
  const manages = useCan('purchasing.manage');
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  const storeOf = useNames('stores');
  const { supplierId, totalCost, note, corrections } = receipt;
  const close = () => setSheet(null);

  return (
    <Pane>
      <Section>
        <KeyValue label={t`Status`} value={<ReceiptBadge receipt={receipt} />} />
        <KeyValue label={t`Supplier`} value={receipt.supplierName ?? '—'} />
        <KeyValue label={t`Store`} value={storeOf(receipt.storeId)} />
        <KeyValue label={t`Handled by`} value={nameOf(receipt.receivedBy)} />
        <KeyValue label={t`Time`} value={dateTime(receipt.createdAt)} />
        {note !== '' && <KeyValue label={t`Note`} value={note} />}
        <KeyValue label={t`Quantity`} value={String(receipt.qty)} />
        {totalCost !== undefined && (
          <KeyValue bold label={t`Amount`} value={<Money bold fen={totalCost} />} />
        )}
      </Section>
      {manages && receipt.kind !== 'trade_in' && (
        <Section>
          {supplierId && (
            <ListRow
              icon="truck"
              title={t`Supplier's account`}
              onPress={() => router.push(`/suppliers/${supplierId}`)}
            />
          )}
          {isCorrectable(receipt) && (
            <ListRow
              icon="pencil"
              title={t`Correct the supplier`}
              onPress={() => setSheet('supplier')}
            />
          )}
          {isReversible(receipt) && (
            <ListRow
              danger
              icon="ban"
              title={t`Reverse all of it`}
              onPress={() => setSheet('reversal')}
            />
          )}
        </Section>
      )}
      {corrections.length > 0 && (
        <Section title={t`Corrections`}>
          {corrections.map((correction) => (
            <CorrectionRow key={correction.id} correction={correction} />
          ))}
        </Section>
      )}
      {sheet === 'supplier' && <SupplierCorrectionSheet receipt={receipt} onClose={close} />}
      {sheet === 'reversal' && (
        <ReasonSheet
          title={t`Reverse all of it`}
          submitLabel={t`Reverse it`}
          onSubmit={(reason) => command(api.reverseStockReceipt, { receiptId: receipt.id, reason })}
          onClose={close}
        >
          <Text>{t`Stock and the supplier's account go back to how they would be without it. It stays on record.`}</Text>
        </ReasonSheet>
      )}
    </Pane>
  );
}

function SupplierCorrectionSheet({ receipt, onClose }: SheetProps) {
  const { t } = useLingui();
  const { id: receiptId, supplierId, supplierName } = receipt;
  const [supplier, setSupplier] = useState(
    supplierId ? { id: supplierId, name: supplierName ?? '' } : null,
  );
  return (
    <ReasonSheet
      title={t`Correct the supplier`}
      onSubmit={(reason) =>
        command(api.correctReceiptSupplier, { receiptId, supplierId: supplier?.id ?? null, reason })
      }
      onClose={onClose}
    >
      <Section>
        <SupplierChoice optional value={supplier} onChange={setSupplier} />
      </Section>
    </ReasonSheet>
  );
}

function CorrectionRow({ correction }: { correction: ReceiptCorrection }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  const { field, subject, reason } = correction;
  const names = {
    supplier: t`Supplier`,
    codes: t`IMEI`,
    product: t`Product`,
    qty: t`Quantity`,
    cost: t`Cost each`,
    reversal: t`Reversed`,
  };
  const [was, became] =
    field === 'cost'
      ? [correction.formerUnitCost, correction.unitCost].map((fen) =>
          typeof fen === 'number' ? formatMoney(fen) : '',
        )
      : [correction.was, correction.became];
  return (
    <Stack padding="lg" gap="none">
      <Text bold>{[names[field], subject].filter(Boolean).join(' · ')}</Text>
      {was !== became && (
        <Text>{[was, became].map((value) => (value === '' ? '—' : value)).join(' → ')}</Text>
      )}
      <Text variant="secondary" muted>
        {[reason, nameOf(correction.correctedBy), dateTime(correction.correctedAt)].join(' · ')}
      </Text>
    </Stack>
  );
}
