import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { makeStyles, useColors } from '../theme/styles';
import { sizes, space, tones, type Tone } from '../theme/theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon = 'inbox',
  tone = 'neutral',
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack role={tone === 'danger' ? 'alert' : undefined} style={styles.state}>
      <Stack padding="lg" background={tones[tone].ground} style={styles.mark}>
        <Icon name={icon} size={32} color={tones[tone].ink} />
      </Stack>
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" muted align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

export function LoadingState({ label }: { label?: string }) {
  const { t } = useLingui();
  const styles = useStyles();
  const words = label ?? t`Loading…`;
  return (
    <Stack style={styles.state}>
      <ActivityIndicator aria-label={words} size="large" color={useColors().textMuted} />
      <Text aria-hidden variant="secondary" muted>
        {words}
      </Text>
    </Stack>
  );
}

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps) {
  const { t } = useLingui();
  return (
    <EmptyState
      tone="danger"
      icon="circle-alert"
      title={title ?? t`This could not be loaded`}
      message={message}
      action={onRetry && { label: t`Retry`, icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(() => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  mark: { borderRadius: sizes.radius },
  words: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: space.xs },
}));
