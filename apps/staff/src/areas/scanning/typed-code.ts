/** Half-width, since an input method may be set to full-width digits. Case and spaces stay. */
export const typedCode = (text: string): string => text.normalize('NFKC').trim();
