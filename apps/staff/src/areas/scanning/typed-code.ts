/** Half-width, since an input method may be set to full-width digits. Case and spaces stay. */
export const typedCode = (text: string): string => text.normalize('NFKC').trim();

/** Keeps a field ready for the next code after Enter. react-native-web knows only the older name. */
export const STAY_FOCUSED = { submitBehavior: 'submit', blurOnSubmit: false } as const;
