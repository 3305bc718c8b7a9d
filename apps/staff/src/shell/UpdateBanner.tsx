import { useLingui } from '@lingui/react/macro';
import { create } from 'zustand';
import { installForOffline } from '@/device/host';
import { Banner } from '@/ui';

const useUpdate = create<{ apply: (() => void) | null }>(() => ({ apply: null }));

installForOffline((apply) => useUpdate.setState({ apply }));

/** A new release waits here until the cashier has a free moment. */
export function UpdateBanner() {
  const { t } = useLingui();
  const { apply } = useUpdate();
  return (
    apply && (
      <Banner
        icon="download"
        message={t`A new version is ready.`}
        action={{ label: t`Update now`, onPress: apply }}
      />
    )
  );
}
