/** `keys` are values of `KeyboardEvent.key`, such as `F9`, `Enter` or `/`. */
export type UseShortcut = (
  keys: string | readonly string[] | undefined,
  handler: (key: string) => void,
  enabled?: boolean,
) => void;

/** React Native reports hardware keys only to a focused text field. */
export const useShortcut: UseShortcut = () => {};
