import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chrome, Divider, makeStyles, space, Text } from '@/ui';
import type { MenuProps } from './entries';
import { MenuItem } from './MenuItem';

interface SideBarProps extends MenuProps {
  shape: 'rail' | 'bar';
  store?: ReactNode;
  user?: ReactNode;
}

export function SideBar({ entries, current, onOpen, shape, store, user }: SideBarProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const groups = [...new Set(entries.map((entry) => entry.group))];

  return (
    <Chrome role="navigation" aria-label={t`Main menu`} style={[styles.side, styles[shape]]}>
      {store}
      <ScrollView showsVerticalScrollIndicator={false}>
        {groups.map((group, index) => (
          <View key={group ?? ''}>
            {shape === 'rail'
              ? index > 0 && <Divider />
              : !!group && (
                  <Text variant="label" muted style={styles.group}>
                    {group}
                  </Text>
                )}
            {entries
              .filter((entry) => entry.group === group)
              .map((entry) => (
                <MenuItem
                  key={entry.href}
                  shape={shape}
                  {...entry}
                  isCurrent={entry === current}
                  onOpen={onOpen}
                />
              ))}
          </View>
        ))}
      </ScrollView>
      {!!user && <Divider />}
      {user}
    </Chrome>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { borderRightWidth: 1, borderColor: colors.chromeRaised },
  rail: { width: 80 },
  bar: { width: 216 },
  group: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
}));
