import { qrPath } from '../qr';
import { escapeMarkup } from '../xml';
import type { MallLook } from './api';

/** Each carries white text at a contrast above 4.5. */
export const MALL_COLORS: Record<MallLook, string> = {
  ink: '#17181a',
  red: '#b3261e',
  blue: '#1a56b0',
  green: '#136c3a',
};

export interface Poster {
  look: MallLook;
  title: string;
  headline: string;
  offer: string;
  link: string;
  footer: string;
}

/** In millimetres: A4. */
const [WIDTH, HEIGHT, MARGIN, QR_SIDE] = [210, 297, 16, 126];

/** Smaller than asked if that is what it takes to stay on one line. */
function centred(text: string, y: number, size: number, fill: string): string {
  const fitted = Math.min(size, (WIDTH - 2 * MARGIN) / Math.max(1, [...text].length));
  return `<text x="${WIDTH / 2}" y="${y}" font-size="${fitted}" fill="${fill}" text-anchor="middle" font-weight="700" font-family="sans-serif">${escapeMarkup(text)}</text>`;
}

export function posterToSvg({ look, title, headline, offer, link, footer }: Poster) {
  const { size, path } = qrPath(link);
  const color = MALL_COLORS[look];
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">`,
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#fff"/><rect width="${WIDTH}" height="108" fill="${color}"/>`,
    centred(title, 30, 10, '#fff'),
    centred(headline, 64, 22, '#fff'),
    centred(offer, 90, 11, '#ffe08a'),
    `<path transform="translate(${(WIDTH - QR_SIDE) / 2} 120) scale(${QR_SIDE / size})" d="${path}" shape-rendering="crispEdges"/>`,
    centred('微信扫一扫', 256, 11, color),
    centred(footer, 278, 7, '#5b5e63'),
    '</svg>',
  ].join('');
  return { svg, width: WIDTH, height: HEIGHT };
}

export const posterToHtml = (poster: Poster): string =>
  `<!doctype html><meta charset="utf-8"><style>@page{size:A4;margin:0}body{margin:0}svg{display:block;height:296mm}</style>${posterToSvg(poster).svg}`;
