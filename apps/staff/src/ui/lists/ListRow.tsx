import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { asText } from './asText';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** A figure or badge at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own, set beside the pressable part. */
  action?: ReactNode;
  onPress?: () => void;
  /** Says that the row leads somewhere. By default, on pressable rows with nothing trailing. */
  chevron?: boolean;
  selected?: boolean;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  action,
  onPress,
  danger,
  selected,
  chevron = !!onPress && !trailing && !action && !danger,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'textMuted'} />}
      <Stack grow gap="none">
        <Text color={danger ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {asText(subtitle, { variant: 'secondary', muted: true, numberOfLines: 2 })}
      </Stack>
      {trailing !== undefined && (
        <Stack gap="xs" align="flex-end" style={styles.trailing}>
          {asText(trailing, { muted: true, align: 'right' })}
        </Stack>
      )}
      {chevron && <Icon name="chevron-right" color="lineStrong" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          highlighted={selected}
          aria-current={selected}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  trailing: { maxWidth: '55%' },
  action: { paddingRight: space.sm, paddingVertical: space.xs },
}));
