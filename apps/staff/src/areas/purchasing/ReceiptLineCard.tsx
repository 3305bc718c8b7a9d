import { useLingui } from '@lingui/react/macro';
import { codesOf, withUnits, type DraftLine } from '@phone-retail/core';
import { useCan } from '@/data';
import {
  Banner,
  IconButton,
  ListRow,
  MoneyField,
  Row,
  Section,
  Stack,
  Stepper,
  SwitchRow,
  Text,
} from '@/ui';

const UNITS_SHOWN = 100;

interface ReceiptLineCardProps {
  line: DraftLine;
  /** Scanned IMEIs go onto this line. */
  isCurrent: boolean;
  onChange: (line: DraftLine) => void;
  onRemove: () => void;
}

export function ReceiptLineCard({ line, isCurrent, onChange, onRemove }: ReceiptLineCardProps) {
  const { t } = useLingui();
  const { name, qty, units, serialTracked } = line;
  return (
    <Section>
      <Stack padding="lg">
        <Row>
          <Stack grow gap="none">
            <Text bold>{name}</Text>
            {serialTracked && <Text variant="secondary" muted>{t`${qty} scanned`}</Text>}
          </Stack>
          <IconButton icon="trash" label={t`Remove ${name}`} onPress={onRemove} />
        </Row>
        {!serialTracked && (
          <Stepper
            label={t`Quantity`}
            value={qty}
            onChange={(count) => onChange({ ...line, qty: count })}
          />
        )}
        {useCan('cost.view') && (
          <MoneyField
            label={t`Cost each`}
            value={line.unitCost}
            onChange={(unitCost) => onChange({ ...line, unitCost })}
          />
        )}
        {serialTracked && isCurrent && (
          <SwitchRow
            flush
            label={t`Scan IMEI2 too`}
            hint={t`Two scans make one phone`}
            value={line.twoImeis}
            onChange={(twoImeis) => onChange({ ...line, twoImeis })}
          />
        )}
        {serialTracked && isCurrent && qty === 0 && (
          <Banner icon="scan-barcode" message={t`Now scan the IMEI on each box.`} />
        )}
      </Stack>
      {units
        .slice(-UNITS_SHOWN)
        .reverse()
        .map((unit) => {
          const [code = '', second] = codesOf(unit);
          const remove = () =>
            onChange(
              withUnits(
                line,
                units.filter((other) => other !== unit),
              ),
            );
          return (
            <ListRow
              key={code}
              title={code}
              subtitle={second}
              action={<IconButton icon="x" label={t`Remove ${code}`} onPress={remove} />}
            />
          );
        })}
    </Section>
  );
}
