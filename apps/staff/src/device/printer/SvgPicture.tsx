import { SvgXml } from 'react-native-svg';

/** Fills its parent. */
export const SvgPicture = ({ svg }: { svg: string }) => (
  <SvgXml xml={svg} width="100%" height="100%" />
);
