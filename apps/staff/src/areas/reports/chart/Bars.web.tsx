import Svg, { Rect } from 'react-native-svg';
import { thicknessIn, type BarsProps } from './scale';

/** In a browser victory-native would fetch Skia, which is several times the size of the app. */
export function Bars({ values, range: [low, high], width, height, color, horizontal }: BarsProps) {
  const [across, along] = horizontal ? [height, width] : [width, height];
  const slot = across / values.length;
  const thickness = thicknessIn(slot);
  const lengthOf = (amount: number) => (amount / (high - low)) * along;

  function boxOf(value: number, index: number) {
    const side = (index + 0.5) * slot - thickness / 2;
    const length = lengthOf(Math.abs(value));
    return horizontal
      ? { x: lengthOf(Math.min(value, 0) - low), y: side, width: length, height: thickness }
      : { x: side, y: lengthOf(high - Math.max(value, 0)), width: thickness, height: length };
  }
  return (
    <Svg width={width} height={height}>
      {values.map((value, index) => (
        <Rect key={index} {...boxOf(value, index)} fill={color} />
      ))}
    </Svg>
  );
}
