import { useLingui } from '@lingui/react/macro';
import { api, layOutDepositSlip, pendingPayment, type DepositDetail } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';
import { PendingNotice, useMethodNames } from '@/areas/payments';
import { SlipSheet } from '@/areas/printing';
import { PayoutNotice } from '@/areas/returns';
import { command, useApi, useCan, useDateTime, useNames, useRecord } from '@/data';
import {
  Banner,
  Chrome,
  IconButton,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  sizes,
  SwitchRow,
  Text,
  useAction,
} from '@/ui';
import { DepositBadge } from './deposit-row';
import { DepositKeys } from './DepositKeys';
import { ProductChoice } from './ProductChoice';

export function DepositScreen() {
  const { t } = useLingui();
  const { depositId } = useLocalSearchParams<{ depositId: string }>();
  const query = useApi(api.getDeposit, { depositId }, { fresh: true });
  const { data } = query;
  const sells = useCan('sales.sell');
  const approvalId = sells && data?.status === 'open' ? data.approvalId : null;
  const request = useApi(api.getApproval, approvalId ? { approvalId } : null).data;
  const [isPrinting, setPrinting] = useState(false);
  const hasKeys = sells && ['collecting', 'open', 'refunding'].includes(data?.status ?? '');
  const isPaid = data?.payments.some(({ status }) => status === 'paid');

  return (
    <Screen
      title={t`Deposit`}
      subtitle={data?.number}
      actions={
        isPaid && (
          <IconButton
            icon="printer"
            label={t`Print the deposit slip`}
            onPress={() => setPrinting(true)}
          />
        )
      }
      footer={data && hasKeys && <DepositKeys deposit={data} request={request} />}
    >
      <Loaded query={query}>
        {(deposit) => (
          <>
            <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
              <Text variant="secondary" muted>{t`Left of the deposit`}</Text>
              <Row wrap justify="space-between">
                <Money variant="display" color="accent" testID="held" fen={deposit.held} />
                <DepositBadge deposit={deposit} />
              </Row>
            </Chrome>
            {request?.status === 'pending' && (
              <Banner
                tone="warning"
                icon="stamp"
                message={t`Give no money back until it is approved. The result shows here by itself.`}
              />
            )}
            {request?.status === 'rejected' && (
              <Banner
                tone="danger"
                title={t`The refund was rejected`}
                message={request.note || t`No reason was given.`}
              />
            )}
            <Outcomes deposit={deposit} />
            <Waiting deposit={deposit} isEditable={sells && deposit.status === 'open'} />
            <Particulars deposit={deposit} />
            {isPrinting && <DepositSlip deposit={deposit} onClose={() => setPrinting(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Outcomes({ deposit: { payments, payouts } }: { deposit: DepositDetail }) {
  const attempt = pendingPayment(payments);
  if (attempt) return <PendingNotice attempt={attempt} />;
  return payouts.map((payout) => <PayoutNotice key={payout.id} payout={payout} />);
}

function Waiting({ deposit, isEditable }: { deposit: DepositDetail; isEditable: boolean }) {
  const { t } = useLingui();
  const { id: depositId, customerId, customerName, productId, hasArrived, toldAt } = deposit;
  const seesCustomers = useCan('customers.view');
  const phone = useApi(api.getCustomer, seesCustomers ? { customerId } : null).data?.phone;
  const { run } = useAction();
  const change = (fields: { productId: string } | { told: boolean }) =>
    run(() => command(api.changeDeposit, { ...fields, depositId }));

  return (
    <Section>
      <ListRow
        icon="user"
        title={customerName || t`Erased`}
        subtitle={phone ?? undefined}
        chevron={false}
        action={
          phone && (
            <IconButton
              icon="phone"
              label={t`Ring the customer`}
              onPress={() => run(() => Linking.openURL(`tel:${phone}`))}
            />
          )
        }
        onPress={seesCustomers ? () => router.push(`/customers/${customerId}`) : undefined}
      />
      {isEditable ? (
        <ProductChoice productId={productId} onChange={(id) => change({ productId: id })} />
      ) : (
        <ListRow icon="smartphone" title={deposit.productName} />
      )}
      {isEditable && (hasArrived || toldAt !== null) && (
        <SwitchRow
          label={t`They have been told that it is in`}
          value={toldAt !== null}
          onChange={(told) => change({ told })}
        />
      )}
    </Section>
  );
}

function Particulars({ deposit }: { deposit: DepositDetail }) {
  const { t } = useLingui();
  const methodNames = useMethodNames();
  const nameOf = useNames('colleagues');
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  const { orderId, note } = deposit;
  const paid = deposit.payments.find(({ status }) => status === 'paid');
  return (
    <Section>
      {paid && <KeyValue label={methodNames[paid.method]} value={<Money fen={paid.amount} />} />}
      <KeyValue label={t`Time`} value={dateTime(deposit.createdAt)} />
      <KeyValue
        label={t`Cashier`}
        value={`${nameOf(deposit.takenBy)} · ${storeName(deposit.storeId)}`}
      />
      {!!note && <KeyValue label={t`Note`} value={note} />}
      {!!orderId && (
        <ListRow
          icon="receipt-text"
          title={t`The order that it paid toward`}
          onPress={() => router.push(`/orders/${orderId}`)}
        />
      )}
    </Section>
  );
}

function DepositSlip({ deposit, onClose }: { deposit: DepositDetail; onClose: () => void }) {
  const { t } = useLingui();
  const context = {
    store: useRecord('stores', deposit.storeId) ?? { name: '', phone: '' },
    cashier: useNames('colleagues')(deposit.takenBy),
    time: useDateTime()(deposit.createdAt),
  };
  return (
    <SlipSheet
      title={t`Print the deposit slip`}
      layOut={(widthMm) => layOutDepositSlip(deposit, { ...context, widthMm })}
      onClose={onClose}
    />
  );
}
