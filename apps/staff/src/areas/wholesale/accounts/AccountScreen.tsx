import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, piecesIn, type Api, type ReplyOf } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useAgeNames } from '@/areas/balances';
import { CustomerLink } from '@/areas/customers';
import { ExportButton } from '@/areas/imports';
import { useApi, useCan, useDateTime } from '@/data';
import {
  Badge,
  Button,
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
  Text,
} from '@/ui';
import { useAccountName } from '../names';
import { useOpenOrders } from '../orders/useWholesaleDraft';
import { AdjustmentSheet } from './AdjustmentSheet';
import { Entries } from './Entries';
import { PaymentSheet } from './PaymentSheet';
import { StatementSheet } from './StatementSheet';
import { TermsSheet } from './TermsSheet';

type Account = ReplyOf<Api['getTradeAccount']>;

export function AccountScreen() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useApi(api.getTradeAccount, { customerId }, { fresh: true });
  const [sheet, setSheet] = useState<'terms' | 'payment' | 'statement' | 'adjustment' | null>(null);
  const close = () => setSheet(null);
  const maySell = useCan('wholesale.sell');
  const mayAdjust = useCan('balances.manage');
  const nameOf = useAccountName();
  const account = query.data;

  const actions = (
    <>
      <ExportButton list="listAccountEntries" input={{ customerId }} />
      {useCan('deals.configure') && (
        <IconButton icon="pencil" label={t`Change the terms`} onPress={() => setSheet('terms')} />
      )}
    </>
  );
  const footer = maySell && account && (
    <Row>
      <Button
        grow
        size="large"
        icon="banknote"
        label={t`Take a payment`}
        onPress={() => setSheet('payment')}
      />
      {account.active && (
        <Button
          grow
          size="large"
          variant="primary"
          icon="plus"
          label={t`Wholesale order`}
          onPress={() => router.push(`/wholesale/new?customerId=${account.id}`)}
        />
      )}
    </Row>
  );
  return (
    <Screen title={account ? nameOf(account) : t`Wholesale`} actions={actions} footer={footer}>
      <Loaded query={query}>
        {(loaded) => (
          <>
            <Standing account={loaded} />
            {maySell && <OpenOrders customerId={loaded.id} />}
            <Section>
              <ListRow
                icon="printer"
                title={t`Print a statement`}
                onPress={() => setSheet('statement')}
              />
              {mayAdjust && (
                <ListRow
                  icon="pencil"
                  title={t`Old debt, forgiving or paying back`}
                  onPress={() => setSheet('adjustment')}
                />
              )}
              <CustomerLink customerId={loaded.id} />
            </Section>
            <Entries customerId={loaded.id} />
            {sheet === 'terms' && <TermsSheet customer={loaded} onClose={close} />}
            {sheet === 'payment' && (
              <PaymentSheet account={loaded} suggested={loaded.owed} onClose={close} />
            )}
            {sheet === 'statement' && <StatementSheet account={loaded} onClose={close} />}
            {sheet === 'adjustment' && <AdjustmentSheet account={loaded} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Standing({ account }: { account: Account }) {
  const { t } = useLingui();
  const ageNames = useAgeNames();
  const { owed, creditLimit, termDays, active, byAge, pending } = account;
  const [limit, free, overdue] = [
    creditLimit,
    Math.max(0, creditLimit - owed),
    account.overdue,
  ].map(formatMoney);
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="secondary" muted>
          {owed < 0 ? t`Their advance` : t`They owe`}
        </Text>
        <Money variant="display" color="accent" testID="owed" fen={Math.abs(owed)} />
        <Text variant="secondary" muted>{t`Limit ${limit} · ${termDays} days`}</Text>
        <Text variant="secondary" muted>{t`${free} of credit is free`}</Text>
        <Row wrap>
          {account.overdue > 0 && <Badge tone="danger" label={t`${overdue} overdue`} />}
          {pending && <Badge tone="warning" label={t`Payment pending`} />}
          {!active && <Badge label={t`Account closed`} />}
        </Row>
      </Chrome>
      {owed > 0 && (
        <Section title={t`Age of the debt`}>
          {ageNames.map(
            (name, age) =>
              !!byAge[age] && (
                <KeyValue key={name} label={name} value={<Money fen={byAge[age]} />} />
              ),
          )}
        </Section>
      )}
    </>
  );
}

function OpenOrders({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const orders = useOpenOrders(customerId);
  if (orders.length === 0) return null;
  return (
    <Section title={t`Not shipped yet`}>
      {orders.map(({ id, number, createdAt, lines, total }) => (
        <ListRow
          key={id}
          title={number}
          subtitle={`${dateTime(createdAt).slice(5)} · × ${piecesIn(lines)}`}
          trailing={<Money bold fen={total} />}
          chevron
          onPress={() => router.push(`/wholesale/orders/${id}`)}
        />
      ))}
    </Section>
  );
}
