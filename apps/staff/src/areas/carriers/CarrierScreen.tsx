import { useLingui } from '@lingui/react/macro';
import { api, type Carrier } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { ExportButton } from '@/areas/imports';
import { useApi, useCan } from '@/data';
import { IconButton, Loaded, Money, Row, Screen, Segmented, Stack, Text } from '@/ui';
import { CarrierSheet } from './CarrierSheet';
import { Claims } from './Claims';
import { Entries } from './Entries';
import { Services } from './Services';

const View = z.enum(['claims', 'entries', 'services']).catch('claims');
const VIEWS = { claims: Claims, entries: Entries, services: Services };

export function CarrierScreen() {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ carrierId: string; view?: string }>();
  const { carrierId } = params;
  const query = useApi(api.listCarriers, {});
  const carrier = query.data?.items.find(({ id }) => id === carrierId);
  const [isEditing, setEditing] = useState(false);
  const settles = useCan('balances.manage');
  const view = settles ? View.parse(params.view) : 'services';
  const Content = VIEWS[view];

  const actions = (
    <>
      {view !== 'services' && (
        <ExportButton
          list={view === 'claims' ? 'listCarrierClaims' : 'listCarrierEntries'}
          input={{ carrierId }}
        />
      )}
      {useCan('deals.configure') && (
        <IconButton icon="pencil" label={t`Edit the carrier`} onPress={() => setEditing(true)} />
      )}
    </>
  );
  const header = settles && carrier && (
    <>
      <Figures carrier={carrier} />
      <Segmented
        label={t`Carrier`}
        options={[
          { value: 'claims', label: t`Matching` },
          { value: 'entries', label: t`Account entries` },
          { value: 'services', label: t`Services on offer` },
        ]}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
    </>
  );
  return (
    <Screen title={carrier?.name ?? t`Carrier`} scroll={false} actions={actions} header={header}>
      <Loaded query={query}>{() => <Content carrierId={carrierId} />}</Loaded>
      {isEditing && carrier && <CarrierSheet carrier={carrier} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

function Figures({ carrier: { owedByCarrier = 0, owedToCarrier = 0 } }: { carrier: Carrier }) {
  const { t } = useLingui();
  return (
    <Row>
      <Stack grow gap="none">
        <Text variant="secondary" muted>{t`Commission and subsidies to receive`}</Text>
        <Money variant="title" testID="owed-by" fen={owedByCarrier} />
      </Stack>
      <Stack grow gap="none">
        <Text variant="secondary" muted>
          {owedToCarrier < 0 ? t`Prepaid to the carrier` : t`Collected, to hand over`}
        </Text>
        <Money variant="title" testID="owed-to" fen={Math.abs(owedToCarrier)} />
      </Stack>
    </Row>
  );
}
