import { useLingui } from '@lingui/react/macro';
import { addMonths, api, monthOf, type Target } from '@phone-retail/core';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApi, useCan, useCollection, useToday, useWorkplace } from '@/data';
import { EmptyState, IconButton, ListRow, Loaded, Row, Section, Text } from '@/ui';
import { ReportFrame } from '../ReportFrame';
import { StoreChoice, useStoreScope } from '../StoreChoice';
import { Progress } from './Progress';
import { TargetSheet, type Holder } from './TargetSheet';

export function Targets() {
  const { t } = useLingui();
  const [month, setMonth] = useState(monthOf(useToday()));
  const query = useApi(api.listTargets, { month });

  return (
    <ReportFrame actions={<ExportButton list="listTargets" input={{ month }} />}>
      <Row justify="center">
        <IconButton
          icon="chevron-left"
          label={t`Month before`}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading">{month}</Text>
        <IconButton
          icon="chevron-right"
          label={t`Month after`}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row>
        <StoreChoice />
      </Row>
      <Loaded query={query}>{({ items }) => <TargetList month={month} targets={items} />}</Loaded>
    </ReportFrame>
  );
}

function TargetList({ month, targets }: { month: string; targets: readonly Target[] }) {
  const { t } = useLingui();
  const { stores, user } = useWorkplace();
  const colleagues = useCollection('colleagues');
  const { storeId: chosenId } = useStoreScope();
  const seesStores = useCan('sales.takings');
  const maySet = useCan('tasks.assign') && seesStores;
  const [editing, setEditing] = useState<Holder>();

  const targetOf = ({ storeId, userId }: Holder) =>
    targets.find((target) => target.storeId === storeId && target.userId === userId);
  const shown = stores.filter(({ id }) => id === (chosenId ?? id));
  // Every person of a large chain would be too long a list, so people show store by store.
  const showsPeople = shown.length === 1;

  const storeHolders = shown.map(({ id, name }) => ({
    storeId: id,
    userId: seesStores ? null : user.id,
    name,
  }));
  const people = shown.flatMap(({ id: storeId }) =>
    colleagues
      .map(({ id, name, active, storeIds }) => ({
        storeId,
        userId: id,
        name,
        worksHere: active && storeIds.includes(storeId),
      }))
      .filter((person) => seesStores && showsPeople && (person.worksHere || targetOf(person))),
  );

  function rowOf(holder: Holder) {
    const target = targetOf(holder);
    const key = holder.storeId + String(holder.userId);
    const onPress = maySet ? () => setEditing(holder) : undefined;
    return target ? (
      <Progress key={key} label={holder.name} target={target} onPress={onPress} />
    ) : (
      <ListRow
        key={key}
        title={holder.name}
        trailing={t`No target`}
        chevron={maySet}
        onPress={onPress}
      />
    );
  }

  if (!maySet && targets.length === 0) {
    return (
      <EmptyState
        icon="flag"
        title={t`No target for this month`}
        message={t`Your manager sets it. Your sales then fill it.`}
      />
    );
  }
  return (
    <>
      <Section
        title={seesStores ? t`Targets of stores` : t`My target`}
        hint={seesStores && !showsPeople ? t`Choose a store to see its staff.` : undefined}
      >
        {storeHolders.map(rowOf)}
      </Section>
      {people.length > 0 && <Section title={t`Targets of staff`}>{people.map(rowOf)}</Section>}
      {editing && (
        <TargetSheet
          month={month}
          holder={editing}
          amount={targetOf(editing)?.amount ?? null}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
