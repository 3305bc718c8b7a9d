import { useLingui } from '@lingui/react/macro';
import { addDays, api, type Growth } from '@phone-retail/core';
import { useState } from 'react';
import { useSourceNames } from '@/areas/customers';
import { ExportButton } from '@/areas/imports';
import { useApi, useNames, useToday } from '@/data';
import { Chips, ListRow, Loaded, Section, Text } from '@/ui';

export function GrowthSection() {
  const { t } = useLingui();
  const today = useToday();
  const [days, setDays] = useState(30);
  const span = { from: addDays(today, 1 - days), to: today };
  const query = useApi(api.listGrowth, span);
  const spans = [1, 7, 30, 365].map((value) => ({
    value,
    label: value === 1 ? t`Today` : t`Last ${value} days`,
  }));
  return (
    <>
      <Chips label={t`Growth by source`} options={spans} value={days} onChange={setDays} />
      <Loaded query={query}>
        {({ items }) => (
          <Section
            title={t`Growth by source`}
            action={<ExportButton list="listGrowth" input={span} />}
          >
            {items.length === 0 && <ListRow title={t`Nobody has come this way yet`} />}
            {items.map((growth) => (
              <GrowthRow
                key={`${growth.source}${growth.storeId}${growth.userId}`}
                growth={growth}
              />
            ))}
          </Section>
        )}
      </Loaded>
    </>
  );
}

function GrowthRow({
  growth: { source, storeId, userId, joined, followed, unfollowed },
}: {
  growth: Growth;
}) {
  const { t } = useLingui();
  const sources = useSourceNames();
  const storeName = useNames('stores');
  const nameOf = useNames('colleagues');
  return (
    <ListRow
      title={[sources[source], storeName(storeId), userId && nameOf(userId)]
        .filter(Boolean)
        .join(' · ')}
      subtitle={
        followed + unfollowed > 0 ? t`${followed} followed, ${unfollowed} unfollowed` : undefined
      }
      trailing={<Text bold>{t`${joined} new`}</Text>}
    />
  );
}
