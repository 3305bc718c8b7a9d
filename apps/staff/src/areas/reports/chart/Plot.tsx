import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/ui';
import { Bars } from './Bars';
import type { BarsProps } from './scale';

/** Bars that fill their parent, and let touches through to it. */
export function Plot(props: Omit<BarsProps, 'width' | 'height' | 'color'>) {
  const colors = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      aria-hidden
      testID="plot"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      {size.width > 0 && (
        <Bars {...props} width={size.width} height={size.height} color={colors.accentEdge} />
      )}
    </View>
  );
}
