export interface FieldMemory {
  /** Puts back the text and the selection. */
  restore(): void;
  /** Also tells React, which has seen the text in between. */
  restoreAndAnnounce(): void;
}

/** Notes what the page's focused text field holds now. Null if no such field has the focus. */
export function rememberFocusedField(): FieldMemory | null {
  const field = document.activeElement;
  if (!(field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement)) return null;
  const { value, selectionStart, selectionEnd } = field;

  const restore = () => {
    // React wraps the element's own setter, and reports no change that was made through it.
    Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
    if (selectionStart !== null) field.setSelectionRange(selectionStart, selectionEnd);
  };

  return {
    restore,
    restoreAndAnnounce() {
      restore();
      field.dispatchEvent(new Event('input', { bubbles: true }));
    },
  };
}
