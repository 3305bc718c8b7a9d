import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type CommissionLine, type Earner, type Fen } from '@phone-retail/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCan, useNames } from '@/data';
import { Badge, Chrome, EmptyState, Money, PagedList, Pane, Row, Stack, Text } from '@/ui';

interface TotalProps {
  action?: ReactNode;
  title: string;
  fen: Fen;
  closed: boolean;
  testID: string;
}

export function Total({ title, fen, closed, testID, action }: TotalProps) {
  const { t } = useLingui();
  return (
    <Chrome padding="lg" gap="xs">
      <Row>
        <Text variant="secondary" muted>
          {title}
        </Text>
        {closed ? (
          <Badge tone="success" icon="lock" label={t`Month closed`} />
        ) : (
          <Badge label={t`Month open`} />
        )}
      </Row>
      <Row>
        <Stack grow>
          <Money variant="figure" color="accent" fen={fen} testID={testID} />
        </Stack>
        {action}
      </Row>
    </Chrome>
  );
}

interface PersonStatementProps {
  month: string;
  userId: string;
  /** Absent for someone who earned nothing. */
  earner: Earner | undefined;
  closed: boolean;
}

export function PersonStatement({ month, userId, earner, closed }: PersonStatementProps) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const pages = useApiPages(api.listCommissionLines, { month, userId }, { fresh: true });

  const amountOf = ({ amount }: CommissionLine) => (
    <Row>
      {amount < 0 && <Badge label={t`Taken back`} />}
      <Money bold fen={amount} />
    </Row>
  );
  return (
    <Pane scroll={false}>
      <Total
        title={nameOf(userId)}
        fen={earner?.amount ?? 0}
        closed={closed}
        testID="commission-earned"
        action={<ExportButton list="listCommissionLines" input={{ month, userId }} />}
      />
      {earner && <ProfitNote fromProfit={earner.fromProfit} />}
      <PagedList
        label={t`Commission`}
        pages={pages}
        row={(line) => ({
          title: line.name,
          subtitle: `${line.soldOn.slice(5)} · ${line.orderNumber}`,
          trailing: amountOf(line),
        })}
        onPress={({ orderId }) => router.push(`/orders/${orderId}`)}
        empty={
          <EmptyState
            icon="percent"
            title={t`No sales to list`}
            message={t`A sale earns commission once a rule covers its goods and its day.`}
          />
        }
      />
    </Pane>
  );
}

/** Explains why the lines do not add up to the total, for someone who may not see cost. */
function ProfitNote({ fromProfit }: Pick<Earner, 'fromProfit'>) {
  const { t } = useLingui();
  if (useCan('cost.view') || fromProfit === 0) return null;
  const amount = formatMoney(fromProfit ?? 0);
  return (
    <Stack padding="lg" background="accentSoft">
      <Text variant="secondary">
        {fromProfit === null
          ? t`Commission on profit is added as one sum when the month is closed.`
          : t`This includes ${amount} of commission on profit, which is not listed by sale.`}
      </Text>
    </Stack>
  );
}
