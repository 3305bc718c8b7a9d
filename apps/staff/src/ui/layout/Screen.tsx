import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/styles';
import { sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { Scroller } from './Scroller';
import { TitleBar, type TitleBarProps } from './TitleBar';

const MAX_WIDTHS = { narrow: 440, readable: sizes.readable, wide: 1120, full: undefined };

interface PaneProps extends PropsWithChildren {
  /** Stays above the content: a search field, filters, a banner. */
  header?: ReactNode;
  /** Stays below the content, within reach of a thumb: the main action. */
  footer?: ReactNode;
  /** Off for content that scrolls itself, such as a DataList or SplitView, which then fills the pane. */
  scroll?: boolean;
  padded?: boolean;
  width?: keyof typeof MAX_WIDTHS;
}

/** The body of a screen, or one side of a SplitView. */
export function Pane({
  header,
  footer,
  scroll = true,
  padded = scroll,
  width = scroll ? 'readable' : 'full',
  children,
}: PaneProps) {
  const styles = useStyles();
  const isPhone = useLayout() === 'phone';
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const content = [column, styles.content, padded && styles.padded];
  // A key as wide as a monitor no longer looks like a key.
  const isFooterAtEnd = !isPhone && (width === 'full' || width === 'wide');

  return (
    <View style={styles.fill}>
      {!!header && (
        <View style={[styles.bar, styles.header]}>
          <View style={[column, styles.barContent]}>{header}</View>
        </View>
      )}
      {scroll ? (
        <Scroller contentContainerStyle={content}>{children}</Scroller>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.bar, styles.footer]}>
          <View style={column}>
            <View style={[styles.barContent, isFooterAtEnd && styles.atEnd]}>{footer}</View>
          </View>
        </View>
      )}
    </View>
  );
}

export function Screen({ title, subtitle, back, actions, ...pane }: TitleBarProps & PaneProps) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <TitleBar title={title} subtitle={subtitle} back={back} actions={actions} />
      <Pane {...pane} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1 },
  padded: { padding: space.lg, gap: space.lg },
  bar: { backgroundColor: colors.surface, borderColor: colors.line },
  barContent: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  header: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
  atEnd: { width: '100%', alignSelf: 'flex-end', maxWidth: MAX_WIDTHS.narrow },
}));
