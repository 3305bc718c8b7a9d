import { Redirect } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { StorePickerScreen } from '@/areas/accounts';
import { ApprovalNews } from '@/areas/approvals';
import { useInvoicing } from '@/areas/invoices';
import { useMenu } from '@/areas/home';
import { SyncBadge } from '@/areas/sync';
import { till, useAccount, WorkplaceContext } from '@/data';
import { LoadingState, Stack } from '@/ui';
import { DemoBanner, StoreBlock, UserBlock } from './FrameSlots';
import { NavigationFrame } from './navigation/NavigationFrame';
import { ScreenStack } from './navigation/navigators';
import { UpdateBanner } from './UpdateBanner';

/** Lets nobody past until there is a user, a store, and a cache that is theirs. */
export function MainLayout() {
  const { ready, profile, storeId } = useAccount();
  const desk = useStore(till.desk, (state) => state.desk);
  const workplace = useMemo(() => {
    const store = profile?.stores.find(({ id }) => id === desk?.storeId);
    return profile && desk && store ? { ...profile, ...desk, store } : null;
  }, [profile, desk]);

  if (ready && !profile) return <Redirect href="/sign-in" />;
  if (ready && !storeId) return <StorePickerScreen />;
  if (!workplace) {
    return (
      <Stack grow background="page">
        <LoadingState />
      </Stack>
    );
  }
  return (
    <WorkplaceContext value={workplace}>
      <Frame />
      <ApprovalNews />
    </WorkplaceContext>
  );
}

// Made once, so that a new count in the menu redraws neither these nor the screens.
const SLOTS = {
  store: <StoreBlock />,
  user: <UserBlock />,
  status: <SyncBadge />,
  banner: (
    <>
      <UpdateBanner />
      <DemoBanner />
    </>
  ),
  children: <ScreenStack />,
};

function Frame() {
  // Asked for early, so that a receipt printed offline has its invoice link.
  useInvoicing();
  return <NavigationFrame entries={useMenu()} {...SLOTS} />;
}
