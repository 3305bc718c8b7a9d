import { slipToSvg, slipToText, type Slip } from '@phone-retail/core';
import { useMemo, type Ref } from 'react';
import { View } from 'react-native';
import { SvgPicture } from '@/device/printer';
import { useColors } from '@/ui';

// A dot is a little under a pixel, so that 58 mm paper fits a small phone.
const SCALE = 0.68;

export function SlipPreview({ slip, ref }: { slip: Slip; ref?: Ref<View> }) {
  const { line } = useColors();
  const { svg, width, height } = useMemo(() => slipToSvg(slip), [slip]);
  return (
    <View
      style={{
        width: '100%',
        maxWidth: width * SCALE,
        alignSelf: 'center',
        borderWidth: 1,
        borderColor: line,
      }}
    >
      <View
        ref={ref}
        collapsable={false}
        accessible
        role="img"
        aria-label={slipToText(slip)}
        style={{ aspectRatio: width / height, backgroundColor: 'white' }}
      >
        <SvgPicture svg={svg} />
      </View>
    </View>
  );
}
