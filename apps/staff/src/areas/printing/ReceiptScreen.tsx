import { useLingui } from '@lingui/react/macro';
import { DEFAULT_RECEIPT_TEMPLATE, layOutReceipt, type Receipt } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { View } from 'react-native';
import { useCollection, useSavedWork, type SavedWork } from '@/data';
import { printBySystem, shareAsImage } from '@/device/printer';
import { asOptions, Button, Chips, EmptyState, Loaded, Pane, Row, Screen, useAction } from '@/ui';
import { DemoPrinterLink } from './DemoPrinterLink';
import { SlipPreview } from './SlipPreview';
import { usePrinting } from './usePrinting';
import { useReceipt } from './useReceipt';

const CHOICES: SavedWork<{ templateId?: string; printerId?: string }> = {
  name: 'print-choices-1',
  initial: {},
};

export function ReceiptScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { query, notePrinted } = useReceipt(orderId);
  return (
    <Screen title={t`Receipt`} subtitle={query.data?.number} scroll={false}>
      <Loaded query={query}>
        {(receipt) =>
          receipt ? (
            <PrintableReceipt receipt={receipt} onPrinted={notePrinted} />
          ) : (
            <EmptyState icon="receipt-text" title={t`This order has not been paid`} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function PrintableReceipt({ receipt, onPrinted }: { receipt: Receipt; onPrinted: () => void }) {
  const { t } = useLingui();
  const templates = useCollection('printTemplates');
  const printers = useCollection('printers');
  const { value: chosen, update } = useSavedWork(CHOICES);
  const { print, busy, notice } = usePrinting();
  const { run } = useAction();
  const preview = useRef<View>(null);

  const template =
    templates.find(({ id }) => id === chosen?.templateId) ??
    templates.find(({ isDefault }) => isDefault) ??
    templates[0];
  const printer = printers.find(({ id }) => id === chosen?.printerId) ?? printers[0];
  const slip = layOutReceipt(receipt, template ?? DEFAULT_RECEIPT_TEMPLATE);
  const choose = (choice: typeof CHOICES.initial) =>
    void update((before) => ({ ...before, ...choice }));

  const keys = (
    <>
      {notice}
      <Row>
        <Button
          grow
          icon="share-2"
          label={t`Share image`}
          onPress={() => run(() => shareAsImage(slip, preview, receipt.number))}
        />
        <Button
          grow
          variant={printer ? 'secondary' : 'primary'}
          label={t`System print`}
          onPress={() => run(() => printBySystem(slip).then(onPrinted))}
        />
      </Row>
      {printer && (
        <Button
          variant="primary"
          size="large"
          icon="printer"
          label={t`Print`}
          shortcut="F10"
          loading={busy}
          onPress={() => print(printer, slip, onPrinted)}
        />
      )}
    </>
  );
  return (
    <Pane footer={keys}>
      {templates.length > 1 && (
        <Chips
          label={t`Template`}
          options={asOptions(templates)}
          value={template?.id}
          onChange={(templateId) => choose({ templateId })}
        />
      )}
      {printers.length > 1 && (
        <Chips
          label={t`Printer`}
          options={asOptions(printers)}
          value={printer?.id}
          onChange={(printerId) => choose({ printerId })}
        />
      )}
      <SlipPreview ref={preview} slip={slip} />
      <DemoPrinterLink />
    </Pane>
  );
}
