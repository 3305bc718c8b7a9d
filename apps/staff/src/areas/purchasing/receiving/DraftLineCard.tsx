import { useLingui } from '@lingui/react/macro';
import {
  codesOf,
  Price,
  withUnits,
  type DraftLine,
  type DraftUnit,
  type Fen,
} from '@phone-retail/core';
import { useState } from 'react';
import * as z from 'zod';
import { useCan } from '@/data';
import {
  Banner,
  Button,
  confirm,
  FormSheet,
  IconButton,
  ListRow,
  Money,
  MoneyField,
  Row,
  Section,
  Stack,
  Stepper,
  SwitchRow,
  Text,
  useAppForm,
} from '@/ui';

const UNITS_PER_PAGE = 30;

interface DraftLineCardProps {
  line: DraftLine;
  /** Scanned IMEIs go onto this line. */
  isCurrent: boolean;
  onChange: (line: DraftLine) => void;
  onResume: () => void;
  onPaste: () => void;
  onRemove: () => void;
}

export function DraftLineCard({
  line,
  isCurrent,
  onChange,
  onResume,
  onPaste,
  onRemove,
}: DraftLineCardProps) {
  const { t } = useLingui();
  const { name, qty, serialTracked } = line;
  const isScanning = serialTracked && isCurrent;

  async function remove() {
    const question = {
      title: t`Remove ${qty} scanned phones?`,
      confirmLabel: t`Remove`,
      danger: true,
    };
    if (line.units.length < 2 || (await confirm(question))) onRemove();
  }
  return (
    <Section>
      <Stack padding="lg">
        <Row>
          <Stack grow gap="none">
            <Text bold>{name}</Text>
            {serialTracked && <Text variant="secondary" muted>{t`${qty} scanned`}</Text>}
          </Stack>
          {isScanning && <Button label={t`Paste a list`} onPress={onPaste} />}
          {serialTracked && !isCurrent && <Button label={t`Scan more`} onPress={onResume} />}
          <IconButton icon="trash" label={t`Remove ${name}`} onPress={() => void remove()} />
        </Row>
        <Row align="flex-end">
          {useCan('cost.view') && (
            <Stack grow>
              <MoneyField
                label={t`Cost each`}
                value={line.unitCost}
                onChange={(unitCost) => onChange({ ...line, unitCost })}
              />
            </Stack>
          )}
          {!serialTracked && (
            <Stepper
              label={t`Quantity`}
              value={qty}
              onChange={(count) => onChange({ ...line, qty: count })}
            />
          )}
        </Row>
        {isScanning && (
          <SwitchRow
            flush
            label={t`Scan IMEI2 too`}
            hint={t`Two scans make one phone`}
            value={line.twoImeis ?? false}
            onChange={(twoImeis) => onChange({ ...line, twoImeis })}
          />
        )}
        {isScanning && qty === 0 && (
          <Banner icon="scan-barcode" message={t`Now scan the IMEI on each box.`} />
        )}
      </Stack>
      {isScanning && qty > 0 && (
        <ScannedUnits units={line.units} onChange={(units) => onChange(withUnits(line, units))} />
      )}
    </Section>
  );
}

function ScannedUnits({
  units,
  onChange,
}: {
  units: DraftUnit[];
  onChange: (units: DraftUnit[]) => void;
}) {
  const { t } = useLingui();
  const seesCost = useCan('cost.view');
  const [shown, setShown] = useState(UNITS_PER_PAGE);
  const [costing, setCosting] = useState<DraftUnit | null>(null);
  const hidden = units.length - shown;

  const rows = units.slice(-shown).map((unit) => {
    const [code = '', ...others] = codesOf(unit);
    const remove = () => onChange(units.filter((other) => other !== unit));
    return (
      <ListRow
        key={code}
        title={code}
        subtitle={others.join(' · ') || undefined}
        trailing={unit.cost === undefined ? undefined : <Money fen={unit.cost} />}
        onPress={seesCost ? () => setCosting(unit) : undefined}
        action={<IconButton icon="x" label={t`Remove ${code}`} onPress={remove} />}
      />
    );
  });
  function setCost(cost: Fen | undefined) {
    const [code] = codesOf(costing ?? {});
    onChange(units.map((unit) => (codesOf(unit)[0] === code ? { ...unit, cost } : unit)));
  }
  return (
    <>
      {rows.reverse()}
      {hidden > 0 && (
        <ListRow title={t`Show the ${hidden} earlier ones`} onPress={() => setShown(shown * 4)} />
      )}
      {costing && (
        <UnitCostSheet unit={costing} onSave={setCost} onClose={() => setCosting(null)} />
      )}
    </>
  );
}

const OwnCost = z.object({ cost: Price.optional() });

interface UnitCostSheetProps {
  unit: DraftUnit;
  onSave: (cost: Fen | undefined) => void;
  onClose: () => void;
}

function UnitCostSheet({ unit, onSave, onClose }: UnitCostSheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: OwnCost,
    defaultValues: { cost: unit.cost ?? null },
    onSubmit({ cost }) {
      onSave(cost);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={codesOf(unit)[0] ?? ''} onClose={onClose}>
      <form.AppField name="cost">
        {(field) => (
          <field.Money
            label={t`This phone's cost`}
            hint={t`Leave it empty for the same as the others`}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
