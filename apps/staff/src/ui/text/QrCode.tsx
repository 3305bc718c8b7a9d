import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_ZONE = 4;

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in both schemes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { modules, path } = useMemo(() => {
    const code = encode(value, { ecc: 'M', border: QUIET_ZONE });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { modules: code.size, path: squares.join('') };
  }, [value]);

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
