import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { makeStyles, stylesFor, useColors } from '../theme/styles';
import { space, type ColorName, type Space } from '../theme/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  background?: ColorName;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  background,
  style,
  ...props
}: StackProps) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        gaps[gap],
        align && alignments[align],
        justify && { justifyContent: justify },
        padding && { padding: space[padding] },
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

export function Divider({ vertical }: { vertical?: boolean }) {
  return <View style={useLines()[vertical ? 'vertical' : 'horizontal']} />;
}

const gaps = stylesFor(space, (gap) => ({ gap }));
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
const useLines = makeStyles(({ line }) => ({
  horizontal: { backgroundColor: line, alignSelf: 'stretch', height: 1 },
  vertical: { backgroundColor: line, alignSelf: 'stretch', width: 1 },
}));
