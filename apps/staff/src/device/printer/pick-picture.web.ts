import { Problem } from '@phone-retail/core';

const LIGHT_SIDE = 1400;

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/png,image/jpeg,image/webp',
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}

function asDataUrl(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file could not be read'));
    reader.readAsDataURL(file);
  });
}

async function asLightDataUrl(file: File): Promise<string> {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Problem('photo_not_an_image');
  });
  const scale = Math.min(1, LIGHT_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** Unless `light`, it hands over whatever file is chosen, so that the server can say what is wrong with it. */
export async function pickPicture({ light = false } = {}): Promise<string | null> {
  const file = await chooseFile();
  if (!file) return null;
  const url = await (light ? asLightDataUrl(file) : asDataUrl(file));
  return url.replace(/^[^,]*,?/, '');
}
