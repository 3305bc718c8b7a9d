import { useLingui } from '@lingui/react/macro';
import { api, codesOf, hasLeft, type StockEvent, type UnitLife } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { ProductHeading } from '@/areas/catalog';
import { useApi, useDateTime, useNames } from '@/data';
import { KeyValue, ListRow, Loaded, Money, Screen, Section, Text } from '@/ui';
import { UnitBadge } from './UnitBadge';
import { useEventWording } from './useEventWording';

export function UnitScreen() {
  const { t } = useLingui();
  const { unitId } = useLocalSearchParams<{ unitId: string }>();
  const query = useApi(api.getUnitLife, { unitId });
  return (
    <Screen title={t`Unit history`}>
      <Loaded query={query}>
        {(life) => (
          <>
            <Facts {...life} />
            <Events events={life.events} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Facts({ unit, product, supplierName, ageDays }: UnitLife) {
  const { t } = useLingui();
  const storeName = useNames('stores');
  const [firstCode] = codesOf(unit);
  const isInStore = !hasLeft(unit) && unit.status !== 'transit';
  return (
    <>
      <ProductHeading product={product}>
        <Text variant="figure" color="accent" selectable>
          {firstCode}
        </Text>
      </ProductHeading>
      <Section>
        <KeyValue label={t`Status`} value={<UnitBadge unit={unit} />} />
        <KeyValue label={isInStore ? t`Store` : t`Last held by`} value={storeName(unit.storeId)} />
        {!!unit.imei2 && unit.imei2 !== firstCode && <KeyValue label="IMEI2" value={unit.imei2} />}
        {!!unit.sn && unit.sn !== firstCode && (
          <KeyValue label={t`Serial number`} value={unit.sn} />
        )}
        <KeyValue label={t`Supplier`} value={supplierName ?? t`Not recorded`} />
        <KeyValue
          label={hasLeft(unit) ? t`Age when it left` : t`Stock age`}
          value={t`${ageDays} days`}
        />
        {unit.cost !== undefined && <KeyValue label={t`Cost`} value={<Money fen={unit.cost} />} />}
      </Section>
    </>
  );
}

function Events({ events }: { events: StockEvent[] }) {
  const { t } = useLingui();
  const word = useEventWording();
  const dateTime = useDateTime();
  const storeName = useNames('stores');
  const isPartial = events.some(({ document }) => !document);
  return (
    <Section
      title={t`From first to last`}
      hint={isPartial ? t`Other stores' documents are open to their own staff.` : undefined}
    >
      {events.map((event) => {
        const { icon, title, number, person, open } = word(event);
        const where = `${dateTime(event.happenedAt)} · ${storeName(event.storeId)}`;
        return (
          <ListRow
            key={event.id}
            icon={icon}
            title={title}
            subtitle={number ? `${where}\n${number} · ${person}` : where}
            onPress={open}
          />
        );
      })}
    </Section>
  );
}
