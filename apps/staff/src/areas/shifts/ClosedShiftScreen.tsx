import { useLingui } from '@lingui/react/macro';
import { api, comparisonsOf, formatMoney, handedOver, type ClosedShift } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMethodNames } from '@/areas/payments';
import { useApi, useCan, useDateTime, useNames } from '@/data';
import { Banner, Button, KeyValue, ListRow, Loaded, Money, Row, Screen, Section } from '@/ui';
import { DifferenceBadge } from './DifferenceBadge';
import { RecountSheet } from './RecountSheet';
import { DrawerSection, TakingsSections } from './ShiftSections';
import { SummarySheet } from './SummarySheet';

export function ClosedShiftScreen() {
  const { t } = useLingui();
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const query = useApi(api.getShift, { shiftId });
  const mayCorrect = useCan('sales.correct');
  const [sheet, setSheet] = useState<'summary' | 'recount' | null>(null);
  const close = () => setSheet(null);
  const number = query.data?.number;

  const keys = (
    <Row>
      {mayCorrect && (
        <Button grow label={t`Correct the count`} onPress={() => setSheet('recount')} />
      )}
      <Button
        grow
        variant="primary"
        icon="printer"
        label={t`Print the summary`}
        onPress={() => setSheet('summary')}
      />
    </Row>
  );
  return (
    <Screen
      title={t`Shift summary`}
      subtitle={number ? t`Shift ${number}` : undefined}
      footer={query.data && keys}
    >
      <Loaded query={query}>
        {(shift) => (
          <>
            <Comparisons shift={shift} />
            <Handover shift={shift} />
            <TakingsSections shift={shift} />
            <DrawerSection shift={shift} />
            {shift.earlierCounts.length > 0 && <Counts shift={shift} />}
            {sheet === 'summary' && <SummarySheet shift={shift} onClose={close} />}
            {sheet === 'recount' && <RecountSheet shift={shift} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Comparisons({ shift }: { shift: ClosedShift }) {
  const { t } = useLingui();
  const names = useMethodNames();
  return (
    <>
      {!shift.takings && (
        <Banner
          tone="success"
          message={t`The shift is closed. A manager sees how the count compares with the books.`}
        />
      )}
      {comparisonsOf(shift).map(({ method, expected, counted, difference, late }) => {
        const amount = formatMoney(late);
        const lateNote = t`Expected includes ${amount} booked after closing, from sales sent late or corrected payments.`;
        return (
          <Section
            key={method}
            title={names[method]}
            action={<DifferenceBadge fen={difference} />}
            hint={late === 0 ? undefined : lateNote}
          >
            {expected !== undefined && (
              <KeyValue label={t`Should be there`} value={formatMoney(expected)} />
            )}
            <KeyValue
              bold
              label={t`Found in the count`}
              value={counted === null ? t`Not added up` : formatMoney(counted)}
            />
          </Section>
        );
      })}
    </>
  );
}

function Handover({ shift }: { shift: ClosedShift }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { count, openedAt, closedAt, closedBy } = shift;
  const { note } = shift.earlierCounts[0] ?? count;
  return (
    <Section>
      <KeyValue bold label={t`Cash handed over`} value={formatMoney(handedOver(count))} />
      <KeyValue label={t`Left for the next shift`} value={formatMoney(count.leftInDrawer)} />
      <KeyValue label={t`Shift closed by`} value={nameOf(closedBy)} />
      {openedAt !== null && <KeyValue label={t`Shift began`} value={dateTime(openedAt)} />}
      <KeyValue label={t`Shift ended`} value={dateTime(closedAt)} />
      {note !== '' && <KeyValue label={t`Note`} value={note} />}
    </Section>
  );
}

function Counts({ shift: { earlierCounts, count } }: { shift: ClosedShift }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  return (
    <Section title={t`Corrections to the count`}>
      {[...earlierCounts, count].map(({ id, cash, note, madeBy, at }, index) => (
        <ListRow
          key={id}
          title={index === 0 ? t`Counted at closing` : note}
          subtitle={`${dateTime(at).slice(5)} · ${nameOf(madeBy)}`}
          trailing={<Money fen={cash} struck={cash !== count.cash} />}
        />
      ))}
    </Section>
  );
}
