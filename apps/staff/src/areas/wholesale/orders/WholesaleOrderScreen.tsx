import { useLingui } from '@lingui/react/macro';
import {
  amountDue,
  api,
  deliveryNoteHtml,
  formatMoney,
  goodsOfOrder,
  holdsMoney,
  isOpen,
  overLimitBy,
  piecesIn,
  type Api,
  type Order,
  type ReplyOf,
  type TradeAccount,
} from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCustomerName } from '@/areas/customers';
import { PendingKeys, RequestNotice } from '@/areas/picking';
import { command, newId, useApi, useDateTime, useNames, useRecord, useWorkplace } from '@/data';
import { printPage } from '@/device/printer';
import {
  Badge,
  Button,
  Chrome,
  confirm,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  sizes,
  Text,
  useAction,
} from '@/ui';
import { PaymentSheet } from '../accounts/PaymentSheet';
import { CreditFacts, CreditKey } from '../Credit';
import { useWholesaleDraft } from './useWholesaleDraft';

interface OrderProps {
  order: Order;
  credit: ReplyOf<Api['getOrderCredit']>;
}

/** A wholesale order from its review to its delivery note. */
export function WholesaleOrderScreen() {
  const { t } = useLingui();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const orderQuery = useApi(api.getOrder, { orderId }, { fresh: true });
  const creditQuery = useApi(api.getOrderCredit, { orderId }, { fresh: true });
  const [order, credit] = [orderQuery.data, creditQuery.data];
  return (
    <Screen
      title={t`Wholesale note`}
      subtitle={order?.number}
      footer={
        order && credit && order.status !== 'void' && <MainKey order={order} credit={credit} />
      }
    >
      <Loaded query={orderQuery}>
        {(loaded) => (
          <Loaded query={creditQuery}>
            {(terms) => <Contents order={loaded} credit={terms} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

function Contents({ order, credit: { account, approval, dueOn } }: OrderProps) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const name = useCustomerName(order.customerId);
  const { status, paidAt, note } = order;
  const count = piecesIn(order.lines);
  const isShipping = status === 'awaiting_payment' && account;
  function badge() {
    if (status === 'void') return <Badge label={t`Voided`} />;
    if (status === 'refunded') return <Badge label={t`Goods returned`} />;
    return paidAt ? (
      <Badge tone="success" label={t`Shipped`} />
    ) : (
      <Badge tone="warning" label={t`Not shipped yet`} />
    );
  }

  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>{t`${name} · ${count} pieces`}</Text>
        <Money variant="display" color="accent" fen={order.total} />
        <Row>{badge()}</Row>
      </Chrome>
      {isOpen(status) && !isShipping && (
        <RequestNotice
          request={approval}
          waiting={t`The agreed prices are waiting for approval.`}
          rejected={t`The agreed prices were refused`}
        />
      )}
      {isShipping && (
        <CreditFacts account={account} approval={approval} amount={amountDue(order)} />
      )}
      <Section>
        {goodsOfOrder(order).map(({ name: goods, price, qty, total }, index) => (
          <ListRow
            key={index}
            title={goods}
            subtitle={`${formatMoney(price)} × ${qty}`}
            trailing={<Money bold fen={total} />}
          />
        ))}
      </Section>
      <Section>
        <KeyValue label={t`Time`} value={dateTime(paidAt ?? order.createdAt)} />
        {dueOn !== null && <KeyValue label={t`Pay by`} value={dueOn} />}
        {note !== '' && <KeyValue label={t`Note`} value={note} />}
        {paidAt !== null && (
          <ListRow
            icon="receipt-text"
            title={t`Returns, invoice and corrections`}
            onPress={() => router.push(`/orders/${order.id}`)}
          />
        )}
      </Section>
      {isOpen(status) && account && <OtherWays order={order} account={account} />}
    </>
  );
}

function OtherWays({ order, account }: { order: Order; account: TradeAccount }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const draft = useWholesaleDraft(account.id);
  const [isPaying, setPaying] = useState(false);
  const { run } = useAction();
  const due = amountDue(order);
  const orderId = order.id;
  // It would take the place of another order that is being scanned for them.
  const mayReopen =
    order.storeId === storeId && !draft.goods.isLoading && draft.goods.items.length === 0;

  async function makeVoid() {
    if (holdsMoney(order.payments)) router.push(`/return/${orderId}`);
    else if (await confirm({ title: t`Void this order?`, confirmLabel: t`Void`, danger: true }))
      await command(api.voidOrder, { orderId });
  }
  async function change() {
    await command(api.voidOrder, { orderId });
    await draft.reopen(order);
    router.replace(`/wholesale/new?customerId=${account.id}`);
  }
  return (
    <>
      <Section>
        <ListRow icon="banknote" title={t`Take a payment first`} onPress={() => setPaying(true)} />
        {mayReopen && (
          <ListRow
            icon="pencil"
            title={t`Change the goods or prices`}
            onPress={() => run(change)}
          />
        )}
        <ListRow danger icon="ban" title={t`Void`} onPress={() => run(makeVoid)} />
      </Section>
      {isPaying && (
        <PaymentSheet
          account={account}
          suggested={overLimitBy(account, due) || due}
          onClose={() => setPaying(false)}
        />
      )}
    </>
  );
}

function MainKey({ order, credit: { account, approval, dueOn } }: OrderProps) {
  const { t } = useLingui();
  const { company } = useWorkplace();
  const store = useRecord('stores', order.storeId);
  const sellerName = useNames('colleagues')(order.staffId);
  const customerName = useCustomerName(order.customerId);
  const [paymentId] = useState(newId);
  const { run } = useAction();
  const { id: orderId, revision, status } = order;

  if (order.paidAt && store) {
    const print = () =>
      printPage(deliveryNoteHtml({ company, customerName, order, store, sellerName, dueOn }));
    return (
      <Button
        variant="primary"
        size="large"
        icon="printer"
        label={t`Print the delivery note`}
        onPress={() => run(print)}
      />
    );
  }
  if (status === 'awaiting_approval' && approval)
    return <PendingKeys id={approval.id} type={approval.type} />;
  if (status !== 'awaiting_payment' || !account) return null;

  const amount = amountDue(order);
  // An order of free samples has nothing to put on account.
  const method = amount === 0 ? 'cash' : 'account';
  return (
    <CreditKey
      orderId={orderId}
      account={account}
      approval={approval}
      amount={amount}
      label={t`Ship on account`}
      onPut={() => command(api.payOrder, { orderId, revision, id: paymentId, method, amount })}
    />
  );
}
