import { useLingui } from '@lingui/react/macro';
import { api, formatMoney } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { ReasonSheet } from '@/areas/purchasing';
import { command, useApi, useDateTime } from '@/data';
import { Banner, Button, DataList, KeyValue, ListRow, Loaded, Screen, Section, Text } from '@/ui';
import { useUnitWording } from './useUnitWording';

export function ProtectionScreen() {
  const { t } = useLingui();
  const { protectionId } = useLocalSearchParams<{ protectionId: string }>();
  const query = useApi(api.getPriceProtection, { protectionId });
  const [isReversing, setReversing] = useState(false);
  const describe = useUnitWording();
  const dateTime = useDateTime();
  const claim = query.data;

  const facts = claim && (
    <>
      {claim.reversedAt && (
        <Banner tone="warning" title={t`Reversed`} message={dateTime(claim.reversedAt)} />
      )}
      <Section>
        <ListRow
          icon="truck"
          title={claim.supplierName}
          subtitle={claim.note || undefined}
          onPress={() => router.push(`/suppliers/${claim.supplierId}`)}
        />
        <KeyValue label={t`Cut-off`} value={dateTime(claim.cutOffAt)} />
        <KeyValue
          bold
          label={`${claim.qty} × ${formatMoney(claim.cut ?? 0)}`}
          value={formatMoney(claim.qty * (claim.cut ?? 0))}
        />
      </Section>
    </>
  );
  return (
    <Screen
      title={t`Price protection`}
      subtitle={claim?.name}
      scroll={false}
      header={facts}
      actions={<ExportButton list="getPriceProtection" input={{ protectionId }} />}
      footer={
        claim &&
        !claim.reversedAt && (
          <Button
            variant="danger"
            label={t`Reverse the claim`}
            onPress={() => setReversing(true)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <DataList
            label={t`Price protection`}
            items={items}
            empty={null}
            keyOf={({ id }) => id}
            row={(unit) => ({ title: unit.imei, subtitle: describe(unit) })}
            onPress={({ id }) => router.push(`/units/${id}`)}
          />
        )}
      </Loaded>
      {isReversing && (
        <ReasonSheet
          title={t`Reverse the claim`}
          onSubmit={(reason) => command(api.reversePriceProtection, { protectionId, reason })}
          onClose={() => setReversing(false)}
        >
          <Text>{t`The phones' cost goes back up, and the supplier's credit is taken back.`}</Text>
        </ReasonSheet>
      )}
    </Screen>
  );
}
