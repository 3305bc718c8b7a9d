import { useLingui } from '@lingui/react/macro';
import { api, comparisonsOf, handedOver, netTakings, type ClosedShift } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApiPages, useCan, useDateTime, useNames, useWorkplace } from '@/data';
import { EmptyState, Money, PagedList, Screen, type Column } from '@/ui';
import { DifferenceBadge } from './DifferenceBadge';

/** The first method that is off, cash before the rest, so that two errors never cancel out. */
function differenceOf(shift: ClosedShift) {
  const differences = comparisonsOf(shift).map(({ difference }) => difference);
  return differences.find(Boolean) ?? differences[0];
}

export function HistoryScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const pages = useApiPages(api.listShifts, { storeId: store.id });
  const seesTakings = useCan('sales.takings');
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');

  const titleOf = ({ number }: ClosedShift) => t`Shift ${number}`;
  const money = (title: string, fenOf: (shift: ClosedShift) => number): Column<ClosedShift> => ({
    title,
    width: 140,
    align: 'right',
    cell: (shift) => <Money fen={fenOf(shift)} />,
  });
  const fromTheBooks: Column<ClosedShift>[] = [
    money(t`Takings after refunds`, ({ takings = [] }) => netTakings(takings)),
    {
      title: t`Status`,
      width: 170,
      cell: (shift) => <DifferenceBadge fen={differenceOf(shift)} />,
    },
  ];
  const columns: Column<ClosedShift>[] = [
    { title: t`Shift`, width: 110, cell: titleOf },
    { title: t`Shift ended`, width: 170, cell: (shift) => dateTime(shift.closedAt) },
    { title: t`Shift closed by`, cell: (shift) => nameOf(shift.closedBy) },
    money(t`Cash counted`, ({ count }) => count.cash),
    money(t`Cash handed over`, ({ count }) => handedOver(count)),
    ...(seesTakings ? fromTheBooks : []),
  ];

  return (
    <Screen title={t`Closed shifts`} subtitle={store.name} scroll={false}>
      <PagedList
        label={t`Closed shifts`}
        pages={pages}
        columns={columns}
        row={(shift) => ({
          title: dateTime(shift.closedAt),
          subtitle: `${titleOf(shift)} · ${nameOf(shift.closedBy)}`,
          trailing: (
            <>
              <Money bold fen={shift.count.cash} />
              <DifferenceBadge fen={differenceOf(shift)} />
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/shifts/${id}`)}
        empty={
          <EmptyState
            icon="clock"
            title={t`No closed shifts`}
            message={t`Count the drawer and close the shift, and its summary is kept here.`}
          />
        }
      />
    </Screen>
  );
}
