import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { till, useAccount } from '@/data';
import { Badge, Button, EmptyState, ListRow, Screen, Section, useAction } from '@/ui';

export function StorePickerScreen() {
  const { t } = useLingui();
  const { profile, storeId } = useAccount();
  const { run } = useAction();
  const stores = profile?.stores ?? [];

  // With no store there is no feed to say that one has been given.
  useEffect(() => void till.account.refreshProfile().catch(() => undefined), []);

  async function choose(id: string) {
    // Offline, leaving this store would trade a full cache for an empty one.
    if (storeId && id !== storeId) await till.account.refreshProfile();
    if (storeId) router.dismissTo('/');
    await till.account.chooseStore(id);
  }

  return (
    <Screen
      title={t`Choose a store`}
      subtitle={profile?.company.name}
      width="narrow"
      footer={
        !storeId && (
          <Button
            label={t`Sign out`}
            icon="log-out"
            onPress={() => run(() => till.account.signOut())}
          />
        )
      }
    >
      {stores.length === 0 ? (
        <EmptyState
          icon="store"
          title={t`You have no open store`}
          message={t`Ask the owner to add you to one.`}
          action={{ label: t`Retry`, onPress: () => run(() => till.account.refreshProfile()) }}
        />
      ) : (
        <Section
          hint={
            storeId ? t`Changing store needs a connection, to load that store's stock.` : undefined
          }
        >
          {stores.map(({ id, name, address }) => (
            <ListRow
              key={id}
              icon="store"
              title={name}
              subtitle={address || undefined}
              trailing={id === storeId ? <Badge tone="success" label={t`Current`} /> : undefined}
              onPress={() => run(() => choose(id))}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
