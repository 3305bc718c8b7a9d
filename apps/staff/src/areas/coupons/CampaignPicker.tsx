import { useLingui } from '@lingui/react/macro';
import { api, type Campaign } from '@phone-retail/core';
import { useApiPages } from '@/data';
import { EmptyState, PagedList, Sheet } from '@/ui';
import { useTermsText } from './wording';

/** The campaigns that can still give coupons out. Mounted while it is open. */
export function CampaignPicker({
  onPick,
  onClose,
}: {
  onPick: (campaign: Campaign) => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const pages = useApiPages(api.listCampaigns, { show: 'running' });
  const termsOf = useTermsText();
  function pick(campaign: Campaign) {
    onClose();
    onPick(campaign);
  }
  return (
    <Sheet open title={t`Send a coupon`} scroll={false} padded={false} onClose={onClose}>
      <PagedList
        label={t`Coupons`}
        pages={pages}
        row={(campaign) => ({ title: campaign.name, subtitle: termsOf(campaign) })}
        onPress={pick}
        empty={<EmptyState icon="ticket" title={t`No campaign is running`} />}
      />
    </Sheet>
  );
}
