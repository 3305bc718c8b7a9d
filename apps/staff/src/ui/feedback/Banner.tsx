import { Button } from '../controls/Button';
import { Row, Stack } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { sizes, tones, type Tone } from '../theme/theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  warning: 'triangle-alert',
  success: 'circle-check',
  danger: 'circle-alert',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** News that stays on the screen for as long as it holds. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps) {
  const { ink, ground } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      padding="md"
      background={ground}
      style={{ borderRadius: sizes.radius }}
    >
      <Icon name={icon} color={ink} />
      <Stack grow gap="none">
        {!!title && <Text bold>{title}</Text>}
        <Text variant="secondary">{message}</Text>
      </Stack>
      {action && <Button {...action} />}
    </Row>
  );
}
