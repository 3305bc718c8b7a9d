import type { Fen } from '../money';

const DIGITS = '零壹贰叁肆伍陆柒捌玖';
const PLACES = '分角元拾佰仟万拾佰仟亿拾佰仟';

/** An amount in the capitals (大写) that a signed paper carries, since they cannot be altered. */
export function inCapitals(fen: Fen): string {
  if (fen === 0) return '零元整';
  const spelt = Array.from(String(Math.abs(fen)))
    .reverse()
    .map((digit, place) => DIGITS.charAt(Number(digit)) + PLACES.charAt(place))
    .reverse()
    .join('')
    .replace(/(零角)?零分$/, '整')
    .replace(/零[拾佰仟角]/g, '零')
    .replace(/零+/g, '零')
    .replace(/零([元万亿])/g, '$1')
    .replace('亿万', '亿');
  return fen < 0 ? `负${spelt}` : spelt;
}
