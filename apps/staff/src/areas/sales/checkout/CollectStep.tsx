import { useLingui } from '@lingui/react/macro';
import { formatMoney, holdsMoney, ticketDue, type Fen } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { HALF_ROW, useMethodNames, WaysToPay } from '@/areas/payments';
import { useOnline } from '@/data';
import { Banner, Button, Pane, Row } from '@/ui';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';
import { SplitSheet } from './SplitSheet';
import { useTenders, type OfferedTender } from './tenders';
import { ServeNext } from './WaitingSteps';

export function CollectStep() {
  const { t } = useLingui();
  const { ticket } = useTicket();
  const counter = useCounter();
  const online = useOnline();
  const names = useMethodNames();
  const tenders = useTenders();
  const [sheet, setSheet] = useState<'split' | OfferedTender | null>(null);
  const [part, setPart] = useState<{ amount: Fen; outOf: Fen } | null>(null);
  const close = () => setSheet(null);

  const { order } = ticket;
  const owed = ticketDue(ticket);
  // A part is agreed out of what was owed then, so it lapses once that changes.
  const due = part?.outOf === owed ? part.amount : owed;
  const partOnly = formatMoney(due);

  const notice = due < owed && (
    <Banner
      tone="warning"
      message={t`This payment takes ${partOnly} only.`}
      action={{ label: t`Take it all`, onPress: () => setPart(null) }}
    />
  );
  const reminders = tenders.map(
    (tender) =>
      tender.Reminder &&
      order &&
      online && (
        <tender.Reminder key={tender.method} order={order} onOpen={() => setSheet(tender)} />
      ),
  );
  const moreKeys = (
    <>
      <Button
        grow
        label={t`Split the payment`}
        style={HALF_ROW}
        disabled={!online || owed < 2}
        onPress={() => setSheet('split')}
      />
      {tenders.map((tender) => (
        <Button
          key={tender.method}
          grow
          label={names[tender.method]}
          style={HALF_ROW}
          disabled={!online || !order || owed === 0}
          onPress={() => setSheet(tender)}
        />
      ))}
    </>
  );

  return (
    <>
      <WaysToPay
        due={due}
        lastFailure={order?.payments.at(-1)?.failure}
        onInHand={(money) => counter.takeInHand(money)}
        onCharge={(money) => counter.charge(money)}
        notice={
          <>
            {reminders}
            {notice}
          </>
        }
        moreKeys={moreKeys}
        covered={sheet !== null}
        frame={(ways, cashKeys) => <Pane footer={cashKeys}>{ways}</Pane>}
      >
        {order && holdsMoney(order.payments) && (
          <Row>
            <ServeNext />
            <Button
              grow
              variant="danger"
              label={t`Void and refund`}
              onPress={() => router.push(`/return/${order.id}`)}
            />
          </Row>
        )}
      </WaysToPay>
      {sheet === 'split' && (
        <SplitSheet
          due={owed}
          onChoose={(amount) => setPart({ amount, outOf: owed })}
          onClose={close}
        />
      )}
      {sheet && sheet !== 'split' && order && (
        <sheet.Sheet
          order={order}
          due={owed}
          onPay={(terms) => counter.charge({ ...terms, method: sheet.method }).then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
