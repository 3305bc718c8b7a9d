import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles } from '../theme/styles';
import { sizes, space, tones, type Tone } from '../theme/theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  const { ink, ground } = tones[tone];
  // The outer row keeps the badge as wide as its words, in a column too.
  return (
    <Row>
      <Row gap="xs" background={ground} style={styles.badge}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** How many things wait. Draws nothing for none. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <Row background="accent" justify="center" style={styles.count}>
      <Text variant="label" bold color="onAccent">
        {count > 99 ? '99+' : count}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  badge: { borderRadius: sizes.radius, paddingHorizontal: space.sm, paddingVertical: 2 },
  count: { minWidth: 18, borderRadius: 9, paddingHorizontal: space.xs },
}));
