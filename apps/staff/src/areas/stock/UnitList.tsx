import { useLingui } from '@lingui/react/macro';
import { api, codesOf, formatMoney, type Unit } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApi, useDateTime, useNames, useOnline, useStock, useWorkplace } from '@/data';
import { Badge, ListRow, Section } from '@/ui';

const UNITS_SHOWN = 200;

/** This store's units come from the cache. Other stores' are added while there is a connection. */
export function UnitList({
  productId,
  scannedId,
}: {
  productId: string;
  scannedId: string | undefined;
}) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const storeName = useNames('stores');
  const dateTime = useDateTime();
  const online = useOnline();
  const everywhere = useApi(api.listUnits, { productId, limit: UNITS_SHOWN }).data?.items ?? [];
  const units = [
    ...useStock().unitsOf(productId),
    ...everywhere.filter((unit) => online && unit.storeId !== storeId),
  ];

  function notesOn({ storeId: bookedAt, receivedAt, cost }: Unit) {
    const day = dateTime(receivedAt).slice(0, 10);
    const unitCost = formatMoney(cost ?? 0);
    return [storeName(bookedAt), t`Received ${day}`, cost !== undefined && t`Cost ${unitCost}`]
      .filter(Boolean)
      .join(' · ');
  }
  function badgeOn({ id, reservedBy }: Unit) {
    if (reservedBy) return <Badge tone="warning" label={t`Being paid for`} />;
    return id === scannedId ? <Badge tone="success" label={t`Scanned`} /> : undefined;
  }

  return (
    <Section
      title={t`IMEIs in stock`}
      hint={
        units.length > UNITS_SHOWN
          ? t`Only the oldest are listed. Scan an IMEI to find another.`
          : undefined
      }
    >
      {units.length === 0 && <ListRow title={t`None in stock`} />}
      {units.slice(0, UNITS_SHOWN).map((unit) => (
        <ListRow
          key={unit.id}
          title={codesOf(unit)[0] ?? ''}
          subtitle={notesOn(unit)}
          trailing={badgeOn(unit)}
          chevron
          onPress={() => router.push(`/units/${unit.id}`)}
        />
      ))}
    </Section>
  );
}
