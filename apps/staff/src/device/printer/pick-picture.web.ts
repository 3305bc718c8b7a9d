/** Hands over whatever file is chosen, so that the server can say what is wrong with it. */
export function pickPicture(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/png,image/jpeg,image/webp',
  });
  return new Promise((resolve, reject) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      const reader = new FileReader();
      reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,?/, ''));
      reader.onerror = () => reject(new Error('The file could not be read'));
      reader.readAsDataURL(file);
    };
    input.click();
  });
}
