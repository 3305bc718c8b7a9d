import { useLingui } from '@lingui/react/macro';
import { Toaster } from 'sonner';
import { TONE_ICONS } from '../feedback/Banner';
import { Icon } from '../text/Icon';
import { GroundContext, useColors } from '../theme/styles';
import { fontFamily, sizes, space, typography } from '../theme/theme';

export { toast as library } from 'sonner';

export function ToastHost() {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <GroundContext value="chrome">
      <Toaster
        position="top-center"
        offset={space.sm}
        mobileOffset={space.sm}
        containerAriaLabel={t`Notices`}
        icons={{
          success: <Icon name={TONE_ICONS.success} color="success" />,
          error: <Icon name={TONE_ICONS.danger} color="danger" />,
          info: <Icon name={TONE_ICONS.neutral} />,
        }}
        toastOptions={{
          style: {
            padding: space.md,
            gap: space.md,
            background: colors.chromeRaised,
            borderColor: colors.lineStrong,
            borderRadius: sizes.radius,
            color: colors.onChrome,
            fontFamily,
            fontSize: typography.body.fontSize,
            // It lies over the title bar, whose buttons must go on working.
            pointerEvents: 'none',
          },
          actionButtonStyle: {
            height: sizes.target,
            paddingInline: space.md,
            background: colors.accent,
            color: colors.onAccent,
            fontSize: typography.secondary.fontSize,
            pointerEvents: 'auto',
          },
        }}
      />
    </GroundContext>
  );
}
