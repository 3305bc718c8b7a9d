import { useLingui } from '@lingui/react/macro';
import { router, type Href } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { sizes, space } from '../theme/theme';
import { Chrome } from './Chrome';
import { FrameContext } from './FrameContext';
import { Row, Stack } from './Stack';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shown by itself on a screen that is not in the navigation. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

/** Goes back, or to `fallback` if the app was opened on this screen. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function TitleBar({ title, subtitle, back, actions }: TitleBarProps) {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const frame = use(FrameContext);

  // The frame speaks of the screen on top, so one that is sliding away keeps what it had.
  const [isPushed, setIsPushed] = useState(frame.showsBack);
  if (useIsScreenFocused() && isPushed !== frame.showsBack) setIsPushed(frame.showsBack);
  const hasBack = Boolean(back ?? isPushed);

  return (
    <Chrome style={{ paddingTop: top }}>
      <Row
        gap="xs"
        style={{
          minHeight: sizes.key,
          paddingLeft: hasBack ? space.xs : space.lg,
          paddingRight: space.sm,
        }}
      >
        {hasBack && (
          <IconButton
            icon="arrow-left"
            label={t`Back`}
            onPress={typeof back === 'function' ? back : () => goBack()}
          />
        )}
        <Stack grow gap="none">
          <Text variant="heading" headingLevel={1} numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="label" muted numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {frame.status}
        {actions}
      </Row>
    </Chrome>
  );
}
