import { useLingui } from '@lingui/react/macro';
import { addMonths, api, MINUTE, monthOf, sum, type Api, type ReplyOf } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { command, useApi, useCan, useToday, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  confirm,
  DataList,
  EmptyState,
  IconButton,
  Loaded,
  Money,
  Pane,
  Row,
  Screen,
  SplitView,
  Text,
  toast,
  useAction,
  useLayout,
} from '@/ui';
import { PersonStatement, Total } from './PersonStatement';

type Statement = ReplyOf<Api['listEarners']>;

export function StatementScreen() {
  const { t } = useLingui();
  const { userId } = useWorkplace();
  const isPhone = useLayout() === 'phone';
  const seesOthers = useCan('sales.takings');
  const mayManage = useCan('commission.manage');
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const query = useApi(api.listEarners, { month }, { fresh: true, deadlineMs: MINUTE });
  const personId = seesOthers ? chosenId : userId;

  const earnerIn = ({ items }: Statement) => items.find(({ id }) => id === personId);
  const person = (statement: Statement) =>
    personId && (
      <PersonStatement
        month={month}
        userId={personId}
        earner={earnerIn(statement)}
        closed={statement.closed}
      />
    );

  return (
    <Screen
      title={seesOthers ? t`Commission` : t`My commission`}
      scroll={false}
      back={isPhone && chosenId ? () => setChosenId(null) : undefined}
      actions={
        seesOthers &&
        !(isPhone && chosenId) && <ExportButton list="listEarners" input={{ month }} />
      }
      header={
        <Row>
          <IconButton
            icon="chevron-left"
            label={t`Month before`}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="heading">{month}</Text>
          <IconButton
            icon="chevron-right"
            label={t`Month after`}
            disabled={month >= thisMonth}
            onPress={() => setMonth(addMonths(month, 1))}
          />
          <Row grow justify="flex-end">
            {mayManage && (
              <Button
                label={t`Commission rules`}
                onPress={() => router.push('/commission/rules')}
              />
            )}
          </Row>
        </Row>
      }
    >
      <Loaded query={query}>
        {(statement) =>
          seesOthers ? (
            <SplitView
              list={
                <Earners
                  statement={statement}
                  month={month}
                  onMonth={setMonth}
                  chosenId={chosenId}
                  onChoose={setChosenId}
                />
              }
              detail={person(statement)}
              placeholder={
                statement.items.length > 0 && <EmptyState icon="user" title={t`Choose a person`} />
              }
            />
          ) : (
            person(statement)
          )
        }
      </Loaded>
    </Screen>
  );
}

interface EarnersProps {
  statement: Statement;
  month: string;
  onMonth: (month: string) => void;
  chosenId: string | null;
  onChoose: (userId: string) => void;
}

function Earners({
  statement: { items, closed, dueMonth },
  month,
  onMonth,
  chosenId,
  onChoose,
}: EarnersProps) {
  const { t } = useLingui();
  const mayManage = useCan('commission.manage');
  const isDue = mayManage && month === dueMonth;
  return (
    <Pane scroll={false} footer={isDue && <CloseKey month={month} />}>
      <Total
        title={t`Everyone`}
        fen={sum(items.map(({ amount }) => amount))}
        closed={closed}
        testID="commission-total"
      />
      {mayManage && dueMonth && !isDue && (
        <Banner
          tone="warning"
          message={t`${dueMonth} is not closed yet.`}
          action={{ label: t`View`, onPress: () => onMonth(dueMonth) }}
        />
      )}
      <DataList
        label={t`Commission`}
        items={items}
        keyOf={({ id }) => id}
        selectedKey={chosenId}
        row={({ name, amount, fromProfit }) => ({
          title: name,
          subtitle: fromProfit === null ? t`Share of profit to come` : undefined,
          trailing: <Money bold fen={amount} />,
          chevron: true,
        })}
        onPress={({ id }) => onChoose(id)}
        empty={
          <EmptyState
            icon="percent"
            title={t`No commission this month`}
            message={t`A sale earns commission once a rule covers its goods and its day.`}
          />
        }
      />
    </Pane>
  );
}

function CloseKey({ month }: { month: string }) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  async function close() {
    const isSure = await confirm({
      title: t`Close ${month} for every store?`,
      message: t`Its statements and rules can never change again. Later refunds and corrections go on the next month.`,
      confirmLabel: t`Close the month`,
    });
    if (!isSure) return;
    await command(api.closeCommissionMonth, { month }, { deadlineMs: MINUTE });
    toast.success(t`${month} is closed`);
  }
  return (
    <Button
      variant="primary"
      icon="lock"
      label={t`Close the month`}
      loading={busy}
      onPress={() => run(close)}
    />
  );
}
