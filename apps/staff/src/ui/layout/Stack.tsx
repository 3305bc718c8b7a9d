import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useColors } from '../theme/styles';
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
        { gap: space[gap], alignItems: align, justifyContent: justify },
        padding && { padding: space[padding] },
        grow && { flex: 1 },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Divider({ vertical }: { vertical?: boolean }) {
  const backgroundColor = useColors().line;
  return (
    <View style={{ backgroundColor, alignSelf: 'stretch', [vertical ? 'width' : 'height']: 1 }} />
  );
}
