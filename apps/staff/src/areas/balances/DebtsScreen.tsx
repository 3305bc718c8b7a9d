import { useLingui } from '@lingui/react/macro';
import {
  addUpByAge,
  api,
  formatMoney,
  sum,
  type BalanceSide,
  type Debt,
  type Fen,
  type PartyKind,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApi, useApiPages } from '@/data';
import {
  Chips,
  EmptyState,
  Money,
  PagedList,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
  type Column,
} from '@/ui';
import { pageOfDebt, useAgeNames, usePartyKindNames } from './names';

export function DebtsScreen() {
  const { t } = useLingui();
  const [input, setInput] = useState<{ side: BalanceSide; partyKind?: PartyKind }>({
    side: 'receivable',
  });
  const pages = useApiPages(api.listDebts, input);
  const totals = useApi(api.getDebtTotals, {}).data?.[input.side] ?? [];
  const kindNames = usePartyKindNames();
  const ageNames = useAgeNames();

  const sides = [
    { value: 'receivable', label: t`Owed to us` },
    { value: 'payable', label: t`Owed by us` },
  ] as const;
  const kinds = [
    { value: undefined, label: t`All` },
    ...totals.map(({ partyKind }) => ({ value: partyKind, label: kindNames[partyKind] })),
  ];
  const shown = totals.filter(({ partyKind }) => !input.partyKind || partyKind === input.partyKind);
  const header = (
    <>
      <Segmented
        label={t`Balances`}
        options={sides}
        value={input.side}
        onChange={(side) => setInput({ side })}
      />
      <Ages byAge={addUpByAge(shown)} />
      {totals.length > 1 && (
        <Chips
          label={t`Kind`}
          options={kinds}
          value={input.partyKind}
          onChange={(partyKind) => setInput({ ...input, partyKind })}
        />
      )}
    </>
  );

  const columns: Column<Debt>[] = [
    { title: t`Party`, cell: ({ name }) => name },
    { title: t`Kind`, width: 90, cell: ({ partyKind }) => kindNames[partyKind] },
    ...ageNames.map((title, age): Column<Debt> => ({
      title,
      width: 110,
      align: 'right',
      cell: ({ byAge }) => (byAge[age] ? formatMoney(byAge[age]) : '—'),
    })),
    {
      title: t`Total`,
      width: 130,
      align: 'right',
      cell: ({ amount }) => <Money bold fen={amount} />,
    },
  ];
  const row = ({ name, partyKind, amount, byAge }: Debt) => ({
    title: name,
    subtitle: `${kindNames[partyKind]} · ${ageNames[byAge.findLastIndex(Boolean)] ?? ''}`,
    trailing: <Money bold fen={amount} />,
  });

  return (
    <Screen
      title={t`Balances`}
      scroll={false}
      header={header}
      actions={<ExportButton list="listDebts" input={input} />}
    >
      <PagedList
        label={t`Balances`}
        pages={pages}
        columns={columns}
        row={row}
        onPress={(debt) => router.push(pageOfDebt(debt))}
        empty={
          <EmptyState
            icon="circle-check"
            title={t`Nothing is owed`}
            message={t`Debts from purchases, credit sales, subsidies and deposits gather here.`}
          />
        }
      />
    </Screen>
  );
}

function Ages({ byAge }: { byAge: readonly Fen[] }) {
  const ageNames = useAgeNames();
  return (
    <Stack gap="xs">
      <Money variant="figure" fen={sum(byAge)} testID="owed" />
      <Row wrap>
        {ageNames.map((name, age) => (
          <Stack key={name} grow gap="none" style={{ minWidth: 140 }}>
            <Text variant="label" muted>
              {name}
            </Text>
            <Money fen={byAge[age] ?? 0} muted={!byAge[age]} />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
