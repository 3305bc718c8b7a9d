import { useLingui } from '@lingui/react/macro';
import { api, codesOf, formatMoney, type Unit } from '@phone-retail/core';
import { ProductHeading, ProductLookup } from '@/areas/catalog';
import {
  useApi,
  useCollection,
  useDateTime,
  useNames,
  useOnline,
  useStock,
  useWorkplace,
  type Match,
} from '@/data';
import { Badge, Banner, ListRow, Section, Text } from '@/ui';

const UNITS_SHOWN = 200;

export function StockScreen() {
  const { t } = useLingui();
  const stock = useStock();
  return (
    <ProductLookup
      title={t`Stock`}
      figure={({ id, service }) =>
        service ? <Badge label={t`Service`} /> : <Quantity qty={stock.qtyHere(id)} />
      }
      detail={(match) => <StockDetail {...match} />}
    />
  );
}

function Quantity({ qty }: { qty: number }) {
  const color = qty < 0 ? 'danger' : qty === 0 ? 'textMuted' : 'text';
  return (
    <Text variant="heading" color={color}>
      {qty}
    </Text>
  );
}

function StockDetail({ product, unit: scanned }: Match) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const stock = useStock();
  const stores = useCollection('stores').filter((store) => store.active);
  const levels = stock.levelsOf(product.id);

  function notesOn(id: string) {
    const {
      reserved = 0,
      faulty = 0,
      cost,
      qty = 0,
    } = levels.find((level) => level.storeId === id) ?? {};
    const averageCost = formatMoney(cost ?? 0);
    const notes = [
      faulty > 0 && t`${faulty} faulty`,
      reserved > 0 && t`${reserved} being paid for`,
      cost !== undefined && qty > 0 && t`Cost ${averageCost}`,
    ];
    return notes.filter(Boolean).join(' · ') || undefined;
  }

  return (
    <>
      <ProductHeading product={product}>
        <Text variant="secondary" muted>{t`In this store`}</Text>
        <Text variant="display" color="accent" testID="qty-here">
          {stock.qtyHere(product.id)}
        </Text>
      </ProductHeading>
      {scanned?.status === 'sold' && (
        <Banner tone="warning" title={codesOf(scanned)[0]} message={t`This phone has been sold.`} />
      )}
      {scanned?.status === 'faulty' && (
        <Banner
          tone="warning"
          title={codesOf(scanned)[0]}
          message={t`This phone came back faulty.`}
        />
      )}
      <Section title={t`By store`}>
        {stores.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="store"
            title={id === storeId ? t`${name} (here)` : name}
            subtitle={notesOn(id)}
            trailing={<Quantity qty={levels.find((level) => level.storeId === id)?.qty ?? 0} />}
          />
        ))}
      </Section>
      {product.serialTracked && <Units productId={product.id} scannedId={scanned?.id} />}
    </>
  );
}

/** This store's units come from the cache. Other stores' are added while there is a connection. */
function Units({ productId, scannedId }: { productId: string; scannedId: string | undefined }) {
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
        />
      ))}
    </Section>
  );
}
