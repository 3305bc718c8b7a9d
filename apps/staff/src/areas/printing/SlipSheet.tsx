import { useLingui } from '@lingui/react/macro';
import { DEFAULT_RECEIPT_TEMPLATE, type PaperWidth, type Slip } from '@phone-retail/core';
import { useState } from 'react';
import { useCollection } from '@/data';
import { printBySystem } from '@/device/printer';
import { asOptions, Button, Chips, Sheet, useAction } from '@/ui';
import { SlipPreview } from './SlipPreview';
import { usePrinting } from './usePrinting';

interface SlipSheetProps {
  title: string;
  /** Gets the width of the store's receipts. */
  layOut: (widthMm: PaperWidth) => Slip;
  onClose: () => void;
}

/** Shows a slip and prints it. Mounted while it is open. */
export function SlipSheet({ title, layOut, onClose }: SlipSheetProps) {
  const { t } = useLingui();
  const printers = useCollection('printers');
  const template = useCollection('printTemplates').find(({ isDefault }) => isDefault);
  const [printerId, setPrinterId] = useState<string>();
  const { print, busy, notice } = usePrinting();
  const { run } = useAction();

  const printer = printers.find(({ id }) => id === printerId) ?? printers[0];
  const slip = layOut((template ?? DEFAULT_RECEIPT_TEMPLATE).widthMm);
  const keys = (
    <>
      {notice}
      <Button
        variant={printer ? 'secondary' : 'primary'}
        label={t`System print`}
        onPress={() => run(() => printBySystem(slip))}
      />
      {printer && (
        <Button
          variant="primary"
          icon="printer"
          label={t`Print`}
          loading={busy}
          onPress={() => print(printer, slip, onClose)}
        />
      )}
    </>
  );
  return (
    <Sheet open title={title} onClose={onClose} footer={keys}>
      {printers.length > 1 && (
        <Chips
          label={t`Printer`}
          options={asOptions(printers)}
          value={printer?.id}
          onChange={setPrinterId}
        />
      )}
      <SlipPreview slip={slip} />
    </Sheet>
  );
}
