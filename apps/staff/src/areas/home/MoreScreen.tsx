import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useWorkplace } from '@/data';
import { CountBadge, ListRow, Screen, Section } from '@/ui';
import { useMenu } from './menu';

/** On a phone: whatever has no tab of its own. */
export function MoreScreen() {
  const { t } = useLingui();
  const { user, role, store, company } = useWorkplace();
  const places = useMenu().filter((place) => !place.tab);
  const groups = [...new Set(places.map((place) => place.group))];

  return (
    <Screen title={t`More`}>
      <Section>
        <ListRow
          icon="user"
          title={user.name}
          subtitle={role.name}
          onPress={() => router.push('/account')}
        />
        <ListRow
          icon="store"
          title={store.name}
          subtitle={company.name}
          onPress={() => router.push('/choose-store')}
        />
      </Section>
      {groups.map((group) => (
        <Section key={group ?? ''} title={group}>
          {places
            .filter((place) => place.group === group)
            .map(({ href, label, icon, badge }) => (
              <ListRow
                key={href}
                chevron
                icon={icon}
                title={label}
                trailing={<CountBadge count={badge ?? 0} />}
                onPress={() => router.push(href)}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
