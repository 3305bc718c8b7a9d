import { useLingui } from '@lingui/react/macro';
import { layOutPriceLabels, SLIP_LIMITS, type PaperWidth, type Product } from '@phone-retail/core';
import { useState } from 'react';
import { SlipPreview, usePrinting } from '@/areas/printing';
import { useCollection } from '@/data';
import { printBySystem } from '@/device/printer';
import {
  asOptions,
  Banner,
  Button,
  Chips,
  Money,
  Row,
  Segmented,
  Sheet,
  Stack,
  Stepper,
  Text,
  useAction,
} from '@/ui';

const WIDTHS: { value: PaperWidth; label: string }[] = [
  { value: 58, label: '58 mm' },
  { value: 80, label: '80 mm' },
];

export function LabelsSheet({
  products,
  onClose,
}: {
  products: readonly Product[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const printers = useCollection('printers');
  const usualWidth = useCollection('printTemplates').find(({ isDefault }) => isDefault)?.widthMm;
  const [widthMm, setWidth] = useState<PaperWidth>(usualWidth ?? 58);
  const [printerId, setPrinterId] = useState<string | null>(null);
  const [copies, setCopies] = useState<Record<string, number>>({});
  const { print, busy, notice } = usePrinting();
  const { run } = useAction();

  const most = SLIP_LIMITS.barcodes;
  const listed = products.slice(0, most);
  const labels = listed.flatMap((product) => Array<Product>(copies[product.id] ?? 1).fill(product));
  const count = labels.length;
  const isPrintable = count > 0 && count <= most;
  const printer = printers.find(({ id }) => id === printerId) ?? printers[0];
  const layOut = () => layOutPriceLabels(labels, widthMm);

  const footer = (
    <>
      {notice}
      {count > most && (
        <Banner
          tone="warning"
          message={t`At most ${most} labels at a time. Lower some of the numbers.`}
        />
      )}
      <Row>
        <Button
          grow
          variant={printer ? 'secondary' : 'primary'}
          label={t`System print`}
          disabled={!isPrintable}
          onPress={() => run(() => printBySystem(layOut()))}
        />
        {printer && (
          <Button
            grow
            variant="primary"
            icon="printer"
            label={t`Print ${count} labels`}
            disabled={!isPrintable}
            loading={busy}
            onPress={() => print(printer, layOut())}
          />
        )}
      </Row>
    </>
  );
  return (
    <Sheet open title={t`Print price labels`} onClose={onClose} footer={footer}>
      <SlipPreview slip={layOutPriceLabels((count > 0 ? labels : listed).slice(0, 1), widthMm)} />
      <Segmented label={t`Paper width`} options={WIDTHS} value={widthMm} onChange={setWidth} />
      {printers.length > 1 && (
        <Chips
          label={t`Printer`}
          options={asOptions(printers)}
          value={printer?.id ?? null}
          onChange={setPrinterId}
        />
      )}
      {products.length > most && (
        <Banner
          message={t`Only the first ${most} products are listed. Search to narrow them down.`}
        />
      )}
      {listed.map(({ id, name, retailPrice }) => (
        <Row key={id}>
          <Stack grow gap="none">
            <Text numberOfLines={2}>{name}</Text>
            <Money variant="secondary" muted fen={retailPrice} />
          </Stack>
          <Stepper
            label={t`Labels of ${name}`}
            min={0}
            max={most}
            value={copies[id] ?? 1}
            onChange={(wanted) => setCopies({ ...copies, [id]: wanted })}
          />
        </Row>
      ))}
    </Sheet>
  );
}
