import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { command } from '@/data';
import { toast, useAction } from '@/ui';

export function useSendCoupon() {
  const { t } = useLingui();
  const { run } = useAction();
  return (campaignId: string, customerId: string) =>
    run(async () => {
      await command(api.issueCoupon, { campaignId, customerId });
      toast.success(t`Coupon sent`);
    });
}
