import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { LayerContext, useNewLayer } from '../keyboard/layers';
import { Scroller } from '../layout/Scroller';
import { useIsScreenFocused } from '../layout/useIsScreenFocused';
import { Text } from '../text/Text';
import { GroundContext, makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  title: string;
  /** Called for the close button, a tap outside, Escape and Android's back. */
  onClose: () => void;
  footer?: ReactNode;
  padded?: boolean;
  /** Off for a DataList or a camera, which then fills a tall sheet. */
  scroll?: boolean;
}

/** A bottom sheet on a phone and a centred dialog when wide. Its content exists only while open. */
export function Sheet({ open, ...props }: SheetProps) {
  const isScreenFocused = useIsScreenFocused();
  if (!open || !isScreenFocused) return null;
  return (
    <GroundContext value="work">
      <OpenSheet {...props} />
    </GroundContext>
  );
}

function OpenSheet({
  title,
  onClose,
  footer,
  scroll = true,
  padded = scroll,
  children,
}: Omit<SheetProps, 'open'>) {
  const { t } = useLingui();
  const styles = useStyles();
  const layer = useNewLayer();
  const isPhone = useLayout() === 'phone';
  const { bottom } = useSafeAreaInsets();
  const content = padded && styles.padded;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <LayerContext value={layer}>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, !isPhone && styles.centred]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <View
            // Takes the first focus, or Enter would press the close button.
            tabIndex={-1}
            style={[
              styles.panel,
              isPhone ? { paddingBottom: bottom } : styles.dialog,
              !scroll && styles.tall,
            ]}
          >
            <View style={styles.head}>
              <Text variant="heading" headingLevel={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="x" label={t`Close`} onPress={onClose} />
            </View>
            {scroll ? (
              <Scroller contentContainerStyle={content}>{children}</Scroller>
            ) : (
              <View style={[styles.fill, content]}>{children}</View>
            )}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </LayerContext>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '90%',
    outlineWidth: 0,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  dialog: { width: 480, borderWidth: 1, borderRadius: sizes.radius },
  tall: { height: 640 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  fill: { flex: 1 },
  padded: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
