/** The parts of a browser's keydown event that tell what a gun typed, and when. */
export interface Keystroke {
  key: string;
  code: string;
  /** When the key went down, in milliseconds: not when a busy page got round to it. */
  timeStamp: number;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  altKey?: boolean;
  metaKey?: boolean;
  repeat?: boolean;
}

/** Guns imitate a US keyboard: each key's character without and with Shift. */
const SYMBOLS: Record<string, string> = {
  Digit0: '0)',
  Digit1: '1!',
  Digit2: '2@',
  Digit3: '3#',
  Digit4: '4$',
  Digit5: '5%',
  Digit6: '6^',
  Digit7: '7&',
  Digit8: '8*',
  Digit9: '9(',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: `'"`,
  Backquote: '`~',
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
  Space: '  ',
};

const GROUP_SEPARATOR = '\x1d';

export const isSuffix = ({ key, code }: Keystroke): boolean =>
  key === 'Enter' || key === 'Tab' || /^(Enter|NumpadEnter|Tab)$/.test(code);

export const isModifier = ({ key, code }: Keystroke): boolean =>
  /^(Shift|Control|CapsLock|NumLock)/.test(code || key);

/** An input method hides `key` ("Process") or makes it Chinese, but leaves the physical `code`. */
export function characterOf(stroke: Keystroke): string | null {
  const { code, shiftKey } = stroke;
  if (stroke.repeat || stroke.altKey || stroke.metaKey) return null;
  // This is how guns type the separator between the fields of a 2-D box code.
  if (stroke.ctrlKey) return code === 'BracketRight' ? GROUP_SEPARATOR : null;

  const named = stroke.key.normalize('NFKC');
  if (/^[ -~]$/.test(named)) return named;

  const last = code.slice(-1);
  if (/^Key[A-Z]$/.test(code)) return shiftKey ? last : last.toLowerCase();
  if (/^Numpad\d$/.test(code)) return last;
  return SYMBOLS[code]?.[shiftKey ? 1 : 0] ?? null;
}
