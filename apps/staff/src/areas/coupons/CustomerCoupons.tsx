import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useCan } from '@/data';
import { Badge, ListRow, PagedSection } from '@/ui';
import { CampaignPicker } from './CampaignPicker';
import { useSendCoupon } from './useSendCoupon';
import { useTermsText } from './wording';

export function CustomerCoupons({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listCoupons, { customerId, limit: 5 });
  const maySend = useCan('coupons.send');
  const termsOf = useTermsText();
  const send = useSendCoupon();
  const [isPicking, setPicking] = useState(false);
  const badges = {
    issued: { tone: 'success', label: t`Unused` },
    redeemed: { tone: 'neutral', label: t`Redeemed` },
    expired: { tone: 'neutral', label: t`Expired` },
  } as const;

  return (
    <>
      <PagedSection
        title={t`Coupons`}
        pages={pages}
        empty={t`No coupons`}
        action={
          maySend && (
            <ListRow icon="ticket" title={t`Send a coupon`} onPress={() => setPicking(true)} />
          )
        }
      >
        {(coupon) => (
          <ListRow
            title={coupon.name}
            subtitle={`${termsOf(coupon)} · ${coupon.validTo}`}
            trailing={<Badge {...badges[coupon.status]} />}
          />
        )}
      </PagedSection>
      {isPicking && (
        <CampaignPicker
          onPick={({ id }) => send(id, customerId)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
