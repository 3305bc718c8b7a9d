import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useDemo, useWorkplace } from '@/data';
import { Icon, Row, sizes, space, Stack, Text, Touchable, useLayout, type IconName } from '@/ui';

interface BlockProps {
  icon: IconName;
  title: string;
  subtitle: string;
  href: string;
}

function Block({ icon, title, subtitle, href }: BlockProps) {
  const isRail = useLayout() === 'tablet';
  return (
    <Touchable
      role="button"
      aria-label={`${title} ${subtitle}`}
      onPress={() => router.navigate(href)}
      style={{ minHeight: sizes.key, justifyContent: 'center', paddingHorizontal: space.lg }}
    >
      <Row gap="md" justify={isRail ? 'center' : 'flex-start'}>
        <Icon name={icon} />
        {!isRail && (
          <Stack grow gap="none">
            <Text bold numberOfLines={1}>
              {title}
            </Text>
            <Text variant="label" muted numberOfLines={1}>
              {subtitle}
            </Text>
          </Stack>
        )}
      </Row>
    </Touchable>
  );
}

export function StoreBlock() {
  const { store, company } = useWorkplace();
  return <Block icon="store" title={store.name} subtitle={company.name} href="/choose-store" />;
}

export function UserBlock() {
  const { user, role } = useWorkplace();
  return <Block icon="user" title={user.name} subtitle={role.name} href="/account" />;
}

export function DemoBanner() {
  const { t } = useLingui();
  const demo = useDemo();
  if (!demo) return null;
  const { pin } = demo;
  return (
    <Stack background="accentSoft" padding="xs">
      <Text
        variant="label"
        color="accentText"
        align="center"
      >{t`Demo: made-up data and no real money. Every PIN is ${pin}.`}</Text>
    </Stack>
  );
}
