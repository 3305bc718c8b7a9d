import { useLingui } from '@lingui/react/macro';
import {
  api,
  CampaignFields,
  claimPath,
  type Audience,
  type Campaign,
  type CampaignResults,
} from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PageCode } from '@/areas/accounts';
import { AudienceField, CustomerPicker, HeadCount } from '@/areas/customers';
import { besideFields, command, describeProblem, useApi, useCan, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  Chrome,
  FormSheet,
  KeyValue,
  ListRow,
  Loaded,
  Money,
  Row,
  Screen,
  Section,
  Sheet,
  sizes,
  SwitchRow,
  Text,
  toast,
  useAction,
  useAppForm,
} from '@/ui';
import { CampaignBadge } from './CampaignsScreen';
import { useSendCoupon } from './useSendCoupon';
import { useTermsText } from './wording';

export function CampaignScreen() {
  const { t } = useLingui();
  const { campaignId } = useLocalSearchParams<{ campaignId: string }>();
  const query = useApi(api.getCampaign, { campaignId });
  const mayChange = useCan('coupons.create');
  const send = useSendCoupon();
  const [sheet, setSheet] = useState<'one' | 'group' | null>(null);
  const close = () => setSheet(null);

  const footer = (
    <Row>
      <Button label={t`Send to a customer`} onPress={() => setSheet('one')} />
      <Button
        grow
        variant="primary"
        icon="tags"
        label={t`Send to a tag group`}
        onPress={() => setSheet('group')}
      />
    </Row>
  );
  return (
    <Screen title={t`Campaign`} footer={query.data && footer}>
      <Loaded query={query}>
        {(campaign) => (
          <>
            <Results campaign={campaign} />
            {campaign.claimable && <ClaimCode campaignId={campaignId} />}
            {mayChange && <Controls campaign={campaign} />}
          </>
        )}
      </Loaded>
      {sheet === 'one' && (
        <CustomerPicker
          title={t`Send to a customer`}
          onPick={({ id }) => send(campaignId, id)}
          onClose={close}
        />
      )}
      {sheet === 'group' && <AudienceSheet campaignId={campaignId} onClose={close} />}
    </Screen>
  );
}

function Results({ campaign }: { campaign: CampaignResults }) {
  const { t } = useLingui();
  const termsOf = useTermsText();
  const { broughtIn } = campaign;
  return (
    <>
      <Chrome padding="lg" gap="xs" style={{ borderRadius: sizes.radius }}>
        <Text variant="title">{campaign.name}</Text>
        <Text bold color="accent">
          {termsOf(campaign)}
        </Text>
        <Row justify="space-between">
          <Text variant="secondary" muted>{`${campaign.validFrom} – ${campaign.validTo}`}</Text>
          <CampaignBadge campaign={campaign} />
        </Row>
      </Chrome>
      <Section>
        <KeyValue label={t`Given out`} value={`${campaign.issuedQty} / ${campaign.totalQty}`} />
        <KeyValue label={t`Claimed`} value={String(campaign.claimedQty)} />
        <KeyValue label={t`Redeemed`} value={String(campaign.redeemedQty)} />
        <KeyValue label={t`Expired`} value={String(campaign.expiredQty)} />
        {broughtIn !== undefined && (
          <KeyValue bold label={t`Sales it brought`} value={<Money bold fen={broughtIn} />} />
        )}
      </Section>
    </>
  );
}

function ClaimCode({ campaignId }: { campaignId: string }) {
  const { t } = useLingui();
  const { company } = useWorkplace();
  if (useApi(api.getMallSettings, {}).data?.open === false)
    return <Banner tone="warning" message={describeProblem('mall_closed')} />;
  return (
    <Section padded>
      <PageCode
        path={claimPath(company.code, campaignId)}
        label={t`Claim by QR code`}
        hint={t`Customers scan it to take a coupon themselves.`}
      />
    </Section>
  );
}

function Controls({ campaign }: { campaign: Campaign }) {
  const { t } = useLingui();
  const { run } = useAction();
  const [isEditing, setEditing] = useState(false);
  const change = (fields: { stopped: boolean } | { claimable: boolean }) =>
    run(() => command(api.updateCampaign, { ...fields, campaignId: campaign.id }));
  return (
    <>
      <Section>
        <ListRow icon="pencil" title={t`Change the quantity`} onPress={() => setEditing(true)} />
        <SwitchRow
          label={t`Claim by QR code`}
          value={campaign.claimable}
          onChange={(claimable) => change({ claimable })}
        />
        <SwitchRow
          label={t`Give out no more`}
          hint={t`Those that are out stay good.`}
          value={campaign.stopped}
          onChange={(stopped) => change({ stopped })}
        />
      </Section>
      {isEditing && <QuantitySheet campaign={campaign} onClose={() => setEditing(false)} />}
    </>
  );
}

function QuantitySheet({
  campaign: { id: campaignId, totalQty },
  onClose,
}: {
  campaign: Campaign;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: CampaignFields.pick({ totalQty: true }),
    defaultValues: { totalQty },
    onSubmit: (fields) =>
      command(api.updateCampaign, { ...fields, campaignId }).then(onClose, besideFields({})),
  });
  return (
    <FormSheet form={form} title={t`Change the quantity`} onClose={onClose}>
      <form.AppField name="totalQty">
        {(field) => <field.Number label={t`Coupons in all`} />}
      </form.AppField>
    </FormSheet>
  );
}

function AudienceSheet({ campaignId, onClose }: { campaignId: string; onClose: () => void }) {
  const { t } = useLingui();
  const [audience, setAudience] = useState<Audience>({ tagIds: [], match: 'any' });
  const { busy, run } = useAction();
  const isChosen = audience.tagIds.length > 0;

  async function send() {
    const { issued } = await command(
      api.issueToAudience,
      { ...audience, campaignId },
      { deadlineMs: 60_000 },
    );
    toast.success(t`Sent to ${issued} customers`);
    onClose();
  }
  return (
    <Sheet
      open
      title={t`Send to a tag group`}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          size="large"
          label={t`Send the coupons`}
          disabled={!isChosen}
          loading={busy}
          onPress={() => run(send)}
        />
      }
    >
      <AudienceField value={audience} onChange={setAudience} />
      {isChosen && <HeadCount of={audience} />}
      <Text
        variant="secondary"
        muted
      >{t`Those who have this coupon already, or have refused marketing, are left out.`}</Text>
    </Sheet>
  );
}
