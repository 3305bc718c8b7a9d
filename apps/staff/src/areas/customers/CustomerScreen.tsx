import { useLingui } from '@lingui/react/macro';
import { api, type CustomerDetail } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { command, useApi, useCan, useDateTime } from '@/data';
import {
  Badge,
  Banner,
  Chrome,
  IconButton,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  sizes,
  Stack,
  Text,
  useAction,
} from '@/ui';
import { CustomerSheet } from './CustomerSheet';
import { Housekeeping } from './Housekeeping';
import { useConsentNames, useSourceNames } from './names';
import { PointsSection } from './PointsSection';
import { Purchases } from './Purchases';
import { TaggingSheet } from './TaggingSheet';
import { TagBadges } from './TagParts';

/** What another area shows on a customer's page. */
export type CustomerSection = ComponentType<{ customerId: string }>;

export function CustomerScreen({ sections }: { sections: readonly CustomerSection[] }) {
  const { t } = useLingui();
  const query = useApi(api.getCustomer, useLocalSearchParams<{ customerId: string }>());
  const [sheet, setSheet] = useState<'edit' | 'tags' | null>(null);
  const close = () => setSheet(null);
  const seesSales = useCan('sales.view');
  const mayManage = useCan('customers.manage');

  const edit = query.data?.erased === false && (
    <IconButton icon="pencil" label={t`Edit`} onPress={() => setSheet('edit')} />
  );
  return (
    <Screen title={t`Customer`} actions={edit}>
      <Loaded query={query}>
        {(customer) =>
          customer.erased ? (
            <Banner message={t`This customer's personal data has been erased.`} />
          ) : (
            <>
              <Heading customer={customer} />
              {customer.phone && !customer.phoneVerified && <UncheckedNumber customer={customer} />}
              <Section>
                <ListRow
                  icon="tags"
                  title={t`Give tags`}
                  subtitle={customer.tagIds.length > 0 && <TagBadges tagIds={customer.tagIds} />}
                  onPress={() => setSheet('tags')}
                />
              </Section>
              {sections.map((Content, index) => (
                <Content key={index} customerId={customer.id} />
              ))}
              {seesSales && <Purchases customerId={customer.id} />}
              <PointsSection customerId={customer.id} />
              <Particulars customer={customer} />
              {mayManage && <Housekeeping customer={customer} />}
              {sheet === 'edit' && <CustomerSheet customer={customer} onClose={close} />}
              {sheet === 'tags' && <TaggingSheet customers={[customer]} onClose={close} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function Heading({
  customer: { name, phone, member, spent, points },
}: {
  customer: CustomerDetail;
}) {
  const { t } = useLingui();
  return (
    <Chrome padding="lg" style={{ borderRadius: sizes.radius }}>
      <Row wrap>
        <Text variant="title">{name}</Text>
        {member && <Badge tone="warning" label={t`Member`} />}
        {phone && (
          <Text muted selectable>
            {phone}
          </Text>
        )}
      </Row>
      <Row>
        <Stack grow gap="none">
          <Text variant="label" muted>{t`Spent in all`}</Text>
          <Money variant="title" color="accent" fen={spent} />
        </Stack>
        <Stack grow gap="none">
          <Text variant="label" muted>{t`Points`}</Text>
          <Text variant="title" color="accent" testID="points">
            {points}
          </Text>
        </Stack>
      </Row>
    </Chrome>
  );
}

function UncheckedNumber({ customer: { id: customerId, phone } }: { customer: CustomerDetail }) {
  const { t } = useLingui();
  const { run } = useAction();
  return (
    <Banner
      tone="warning"
      message={t`They typed this number themselves. Check it at the counter, then let them scan their code for the mall to sign in again.`}
      action={{
        label: t`It is theirs`,
        onPress: () => run(() => command(api.updateCustomer, { customerId, phone })),
      }}
    />
  );
}

function Particulars({ customer }: { customer: CustomerDetail }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const { consentAt, note } = customer;
  const consent = useConsentNames()[customer.consent];
  const source = useSourceNames()[customer.source];
  return (
    <Section>
      <KeyValue label={t`Came by`} value={source} />
      <KeyValue label={t`Customer since`} value={dateTime(customer.createdAt).slice(0, 10)} />
      <KeyValue
        label={t`Marketing`}
        value={consentAt ? `${consent} · ${dateTime(consentAt).slice(0, 10)}` : consent}
      />
      {!!note && <KeyValue label={t`Note`} value={note} />}
    </Section>
  );
}
