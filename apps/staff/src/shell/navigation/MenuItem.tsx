import { memo } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, makeStyles, sizes, space, Text, Touchable } from '@/ui';
import type { NavigationEntry } from './entries';

interface MenuItemProps extends NavigationEntry {
  shape: 'tab' | 'rail' | 'bar';
  isCurrent: boolean;
  onOpen: (href: string) => void;
}

export const MenuItem = memo(function MenuItem({
  label,
  icon,
  href,
  badge = 0,
  shape,
  isCurrent,
  onOpen,
}: MenuItemProps) {
  const styles = useStyles();
  const isBar = shape === 'bar';
  const restingInk = isBar ? 'text' : 'textMuted';
  const ink = isCurrent ? 'accent' : restingInk;
  return (
    <Touchable
      role="link"
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onOpen(href)}
      style={[
        styles.item,
        styles[shape],
        isCurrent && styles.current,
        isCurrent && shape !== 'tab' && styles.raised,
      ]}
    >
      <Icon name={icon} size={isBar ? 20 : 22} color={isCurrent ? 'accent' : 'textMuted'} />
      <Text
        variant={isBar ? 'body' : 'label'}
        color={ink}
        bold={isCurrent}
        numberOfLines={1}
        style={isBar && styles.barLabel}
      >
        {label}
      </Text>
      <View style={!isBar && styles.cornerBadge}>
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  item: { alignItems: 'center', justifyContent: 'center', borderColor: 'transparent' },
  tab: { flex: 1, gap: 2, minHeight: sizes.key, borderTopWidth: 2 },
  rail: { gap: 2, minHeight: 60, borderLeftWidth: 3, paddingRight: 3 },
  bar: {
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.target,
    borderLeftWidth: 3,
    paddingLeft: space.lg - 3,
    paddingRight: space.lg,
  },
  current: { borderColor: colors.accent },
  raised: { backgroundColor: colors.chromeRaised },
  barLabel: { flex: 1 },
  cornerBadge: { position: 'absolute', top: 2, left: '58%' },
}));
