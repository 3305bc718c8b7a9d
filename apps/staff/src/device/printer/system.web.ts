import { slipToHtml, slipToSvg, type Slip } from '@phone-retail/core';

let frame: HTMLIFrameElement | undefined;

/** expo-print would print the whole page here, so what is printed gets a frame of its own. */
export function printPage(html: string): Promise<void> {
  frame?.remove();
  const fresh = (frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    hidden: true,
  }));
  return new Promise((resolve) => {
    fresh.onload = () => resolve(fresh.contentWindow?.print());
    document.body.append(fresh);
  });
}

export const printBySystem = (slip: Slip) => printPage(slipToHtml(slip));

/** Downloads it, since desktop browsers have nothing to share with. */
export async function shareAsImage(slip: Slip, _preview: unknown, name: string): Promise<void> {
  const { svg, width, height } = slipToSvg(slip);
  const picture = Object.assign(new Image(), {
    src: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  });
  await picture.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * 2,
    height: height * 2,
  });
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  Object.assign(document.createElement('a'), {
    href: canvas.toDataURL('image/png'),
    download: `${name}.png`,
  }).click();
}
