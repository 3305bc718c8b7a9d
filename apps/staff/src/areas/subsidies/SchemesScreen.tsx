import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, SCHEME_OF_2026, type SubsidyScheme } from '@phone-retail/core';
import { useState } from 'react';
import { newId, useApi, useToday } from '@/data';
import { Badge, Button, EmptyState, ListRow, Loaded, Screen, Section } from '@/ui';
import { SchemeSheet } from './SchemeSheet';

export function SchemesScreen() {
  const { t } = useLingui();
  const query = useApi(api.listSubsidySchemes, {});
  const [edited, setEdited] = useState<SubsidyScheme | null>(null);
  const add = (
    <Button
      variant="primary"
      icon="plus"
      label={t`New scheme from the 2026 terms`}
      onPress={() => setEdited({ ...SCHEME_OF_2026, id: newId() })}
    />
  );
  const none = (
    <EmptyState
      icon="percent"
      title={t`No subsidy schemes`}
      message={t`Start from the national terms of 2026, and change them to what your local office has announced.`}
    />
  );
  return (
    <Screen title={t`Subsidy schemes`} footer={add}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            none
          ) : (
            <Section>
              {items.map((scheme) => (
                <SchemeRow key={scheme.id} scheme={scheme} onPress={() => setEdited(scheme)} />
              ))}
            </Section>
          )
        }
      </Loaded>
      {edited && <SchemeSheet scheme={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

function SchemeRow({ scheme, onPress }: { scheme: SubsidyScheme; onPress: () => void }) {
  const { t } = useLingui();
  const today = useToday();
  const { name, active, validFrom, validTo, percent } = scheme;
  const cap = formatMoney(scheme.cap);
  const ceiling = formatMoney(scheme.priceCeiling);
  const terms = t`${percent}%, at most ${cap}, on prices up to ${ceiling}`;

  function badge() {
    if (!active) return <Badge label={t`Not in use`} />;
    if (today > validTo) return <Badge tone="warning" label={t`Scheme ended`} />;
    if (today < validFrom) return <Badge tone="warning" label={t`Scheme not begun`} />;
    return <Badge tone="success" label={t`Scheme running`} />;
  }
  return (
    <ListRow
      title={name}
      subtitle={`${validFrom} ~ ${validTo}\n${terms}`}
      trailing={badge()}
      onPress={onPress}
    />
  );
}
