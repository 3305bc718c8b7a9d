import { qrPath } from '@phone-retail/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in both schemes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { size: modules, path } = useMemo(() => qrPath(value), [value]);

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
