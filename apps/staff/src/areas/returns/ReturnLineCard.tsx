import { useLingui } from '@lingui/react/macro';
import { dayOf, formatMoney, warrantyOn, type OrderLine } from '@phone-retail/core';
import { till, useWorkplace } from '@/data';
import { Banner, CheckboxRow, Row, Section, Stack, Stepper, SwitchRow, Text } from '@/ui';

export interface Choice {
  qty: number;
  /** How many of those are faulty. */
  faulty: number;
}

interface ReturnLineCardProps {
  line: OrderLine;
  soldAt: string;
  /** How many have not been returned yet. */
  left: number;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

export function ReturnLineCard({ line, soldAt, left, choice, onChange }: ReturnLineCardProps) {
  const { t } = useLingui();
  const { qty, faulty } = choice;
  const paid = formatMoney(line.total);
  const hint = [
    line.imei ?? `× ${line.qty}`,
    left === 0 ? t`Returned already` : t`Paid ${paid}`,
  ].join(' · ');

  return (
    <Section>
      <CheckboxRow
        label={line.name}
        hint={hint}
        disabled={left === 0}
        value={qty > 0}
        onChange={(isOn) => onChange({ qty: isOn ? left : 0, faulty: 0 })}
      />
      {qty > 0 && (
        <Stack padding="lg">
          {left > 1 ? (
            <>
              <Count
                label={t`Quantity`}
                min={1}
                max={left}
                value={qty}
                onChange={(count) => onChange({ qty: count, faulty: Math.min(faulty, count) })}
              />
              <Count
                label={t`Of which faulty`}
                min={0}
                max={qty}
                value={faulty}
                onChange={(count) => onChange({ qty, faulty: count })}
              />
            </>
          ) : (
            <SwitchRow
              flush
              label={t`Faulty, not to be sold again`}
              value={faulty > 0}
              onChange={(isOn) => onChange({ qty, faulty: isOn ? 1 : 0 })}
            />
          )}
          {line.imei && <Warranty soldAt={soldAt} />}
        </Stack>
      )}
    </Section>
  );
}

function Count(stepper: Parameters<typeof Stepper>[0]) {
  return (
    <Row justify="space-between">
      <Text>{stepper.label}</Text>
      <Stepper {...stepper} />
    </Row>
  );
}

function Warranty({ soldAt }: { soldAt: string }) {
  const { t } = useLingui();
  const { timeZone } = useWorkplace().company;
  const { days, period } = warrantyOn(dayOf(till.now(), timeZone), dayOf(soldAt, timeZone));
  const rights = {
    refund: t`Within 7 days: a faulty phone may be refunded, exchanged or repaired.`,
    exchange: t`Within 15 days: a faulty phone may be exchanged or repaired.`,
    repair: t`Within a year: a faulty phone is repaired.`,
    over: t`The one-year warranty has ended.`,
  };
  return (
    <Banner
      tone={period === 'refund' ? 'neutral' : 'warning'}
      icon="calendar"
      title={days === 0 ? t`Sold today` : t`Day ${days} after the sale`}
      message={rights[period]}
    />
  );
}
