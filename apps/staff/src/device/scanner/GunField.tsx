import { GUN_IDLE_MS, MIN_SCAN_LENGTH } from '@phone-retail/core';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useLatest } from './useLatest';

/** React Native has no event for "nothing has the focus any more". */
const FOCUS_CHECK_MS = 400;

/** An unseen field with no soft keyboard, which holds the focus whenever no other field wants it. */
export function GunField({ onCode }: { onCode: (code: string) => void }) {
  const field = useRef<TextInput>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latest = useLatest(onCode);

  useEffect(() => {
    const focusCheck = setInterval(() => {
      // Its type leaves out the null that it gives when nothing has the focus.
      const focused: unknown = TextInput.State.currentlyFocusedInput();
      if (!focused) field.current?.focus();
    }, FOCUS_CHECK_MS);
    return () => {
      clearInterval(focusCheck);
      clearTimeout(idleTimer.current);
    };
  }, []);

  function finish(text: string) {
    clearTimeout(idleTimer.current);
    field.current?.clear();
    const code = text.normalize('NFKC').trim();
    if (code.length >= MIN_SCAN_LENGTH) latest.current(code);
  }

  return (
    <TextInput
      ref={field}
      testID="scanner-gun"
      style={styles.unseen}
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      // These two keyboard types keep a Chinese input method from composing the gun's letters.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={(event) => finish(event.nativeEvent.text)}
      onChangeText={(text) => {
        clearTimeout(idleTimer.current);
        idleTimer.current = setTimeout(() => finish(text), GUN_IDLE_MS);
      }}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
