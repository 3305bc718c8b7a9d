import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type TradeInDetail } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ApproveByPin } from '@/areas/approvals';
import { CustomerLink } from '@/areas/customers';
import { PayOutSheet, useMethodNames } from '@/areas/payments';
import { ReasonSheet } from '@/areas/purchasing';
import { command, useApi, useCan, useDateTime, useNames } from '@/data';
import {
  Button,
  Chrome,
  goBack,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  sizes,
  Text,
} from '@/ui';
import { TradeInBadge, useGradeNames } from './names';
import { Photos } from './Photos';

export function TradeInScreen() {
  const { t } = useLingui();
  const { tradeInId, selling } = useLocalSearchParams<{ tradeInId: string; selling?: string }>();
  const query = useApi(api.getTradeIn, { tradeInId });
  const maySettle = useCan('sales.sell');
  const tradeIn = query.data;
  const isUnsettled = tradeIn && (tradeIn.owed > 0 || tradeIn.status === 'awaiting_approval');
  return (
    <Screen
      title={t`Trade-in`}
      subtitle={tradeIn?.number}
      footer={maySettle && isUnsettled && <Keys tradeIn={tradeIn} isSelling={Boolean(selling)} />}
    >
      <Loaded query={query}>{(loaded) => <Facts tradeIn={loaded} />}</Loaded>
    </Screen>
  );
}

function Facts({ tradeIn }: { tradeIn: TradeInDetail }) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const methodNames = useMethodNames();
  const grade = useGradeNames()[tradeIn.grade];
  const { owed, price, maskedIdNumber, note } = tradeIn;
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>
          {owed > 0 ? t`Owed to the seller` : t`Buying price`}
        </Text>
        <Money variant="display" color="accent" fen={owed || price} />
        <Text>{tradeIn.model}</Text>
      </Chrome>
      <Photos tradeIn={tradeIn} />
      <Section>
        <KeyValue label={t`Status`} value={<TradeInBadge tradeIn={tradeIn} />} />
        <KeyValue label={t`IMEI`} value={tradeIn.imei} />
        <KeyValue label={t`Grade`} value={grade} />
        <KeyValue label={t`Buying price`} value={formatMoney(price)} />
        <KeyValue label={t`Resale price`} value={formatMoney(tradeIn.resalePrice)} />
        {maskedIdNumber && <KeyValue label={t`Seller's ID number`} value={maskedIdNumber} />}
        <KeyValue label={nameOf(tradeIn.takenBy)} value={dateTime(tradeIn.createdAt)} />
        {note !== '' && <KeyValue label={t`Note`} value={note} />}
      </Section>
      <Section>
        <CustomerLink customerId={tradeIn.customerId} />
        {tradeIn.orders.map(({ id, number }) => (
          <ListRow
            key={id}
            icon="receipt-text"
            title={number}
            subtitle={methodNames.trade_in}
            onPress={() => router.push(`/orders/${id}`)}
          />
        ))}
        {tradeIn.payouts.map(({ id, method, reference, amount, at }) => (
          <ListRow
            key={id}
            icon="banknote"
            title={reference ?? methodNames[method]}
            subtitle={dateTime(at)}
            trailing={<Money bold fen={amount} />}
          />
        ))}
      </Section>
    </>
  );
}

/** `isSelling`: it was taken in from the Payment screen, which lies beneath. */
function Keys({ tradeIn, isSelling }: { tradeIn: TradeInDetail; isSelling: boolean }) {
  const { t } = useLingui();
  const [sheet, setSheet] = useState<'pay' | 'hand_back' | null>(null);
  const { id: tradeInId, approvalId, owed, price } = tradeIn;
  const amount = formatMoney(owed);
  const close = () => setSheet(null);
  return (
    <>
      <Row>
        {(owed === 0 || owed === price) && (
          <Button grow label={t`Hand the phone back`} onPress={() => setSheet('hand_back')} />
        )}
        {owed > 0 && <Button grow label={t`Pay the seller`} onPress={() => setSheet('pay')} />}
      </Row>
      {owed === 0 && approvalId ? (
        <ApproveByPin approvalId={approvalId} type="trade_in" />
      ) : (
        <Button
          variant="primary"
          size="large"
          label={t`Use it toward a sale`}
          onPress={() => (isSelling ? goBack('/sell') : router.dismissTo('/sell'))}
        />
      )}
      {sheet === 'pay' && (
        <PayOutSheet
          title={t`Pay the seller`}
          submitLabel={t`Pay out ${amount}`}
          onSubmit={(how) => command(api.payOutTradeIn, { ...how, tradeInId, amount: owed })}
          onClose={close}
        />
      )}
      {sheet === 'hand_back' && (
        <ReasonSheet
          title={t`Hand the phone back`}
          onSubmit={(reason) => command(api.handBackTradeIn, { tradeInId, reason })}
          onClose={close}
        />
      )}
    </>
  );
}
