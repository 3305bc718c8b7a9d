import { useLingui } from '@lingui/react/macro';
import { api, type Campaign, type CampaignResults } from '@phone-retail/core';
import { router } from 'expo-router';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCan, useToday } from '@/data';
import { Badge, Button, EmptyState, PagedList, Screen, Text, type Column } from '@/ui';
import { useTermsText } from './wording';

export function CampaignBadge({
  campaign: { stopped, validTo, issuedQty, totalQty },
}: {
  campaign: Campaign;
}) {
  const { t } = useLingui();
  const today = useToday();
  if (validTo < today) return <Badge label={t`Ended`} />;
  if (stopped) return <Badge label={t`Stopped`} />;
  return issuedQty < totalQty ? (
    <Badge tone="success" label={t`Running`} />
  ) : (
    <Badge tone="warning" label={t`All given out`} />
  );
}

export function CampaignsScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listCampaigns, {});
  const mayCreate = useCan('coupons.create');
  const termsOf = useTermsText();

  const count = (
    title: string,
    field: 'issuedQty' | 'claimedQty' | 'redeemedQty',
  ): Column<CampaignResults> => ({
    title,
    width: 100,
    align: 'right',
    cell: (campaign) => String(campaign[field]),
  });
  const columns: Column<CampaignResults>[] = [
    { title: t`Campaign`, width: 170, cell: ({ name }) => name },
    { title: t`Terms`, cell: termsOf },
    { title: t`Last day`, width: 130, cell: ({ validTo }) => validTo },
    { title: t`Status`, width: 100, cell: (campaign) => <CampaignBadge campaign={campaign} /> },
    count(t`Given out`, 'issuedQty'),
    count(t`Claimed`, 'claimedQty'),
    count(t`Redeemed`, 'redeemedQty'),
  ];
  const progress = ({ issuedQty, redeemedQty }: CampaignResults) =>
    t`${redeemedQty} of ${issuedQty} redeemed`;

  return (
    <Screen
      title={t`Coupons`}
      scroll={false}
      actions={<ExportButton list="listCampaigns" input={{}} />}
      footer={
        mayCreate && (
          <Button
            variant="primary"
            icon="plus"
            label={t`New campaign`}
            onPress={() => router.push('/coupons/new')}
          />
        )
      }
    >
      <PagedList
        label={t`Coupons`}
        pages={pages}
        columns={columns}
        row={(campaign) => ({
          title: campaign.name,
          subtitle: termsOf(campaign),
          trailing: (
            <>
              <CampaignBadge campaign={campaign} />
              <Text variant="label" muted>
                {progress(campaign)}
              </Text>
            </>
          ),
        })}
        onPress={({ id }) => router.push(`/coupons/${id}`)}
        empty={
          <EmptyState
            icon="ticket"
            title={t`No campaigns yet`}
            message={t`A manager starts a campaign, and anyone can then send its coupons.`}
          />
        }
      />
    </Screen>
  );
}
