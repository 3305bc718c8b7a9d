import { createGunDetector, GUN_IDLE_MS } from '@phone-retail/core';
import { rememberFocusedField, type FieldMemory } from './field-memory';
import { createKeyHold } from './held-keys';
import { createIdleTimer } from './idle-timer';

/** An input method writes its text a little after the key, and cannot be told not to. */
const INPUT_METHOD_LAG_MS = 100;

let listener: ((code: string) => void) | null = null;
let isCapturing = false;

/**
 * Sends the page's scans to `onCode` until the returned function is called. The capture itself
 * stays, so that a scan which closes its own listener still has its last keys swallowed.
 */
export function listenForGun(onCode: (code: string) => void): () => void {
  if (!isCapturing) captureKeys(guardFields());
  isCapturing = true;
  listener = onCode;
  return () => {
    if (listener === onCode) listener = null;
  };
}

function captureKeys(refuseText: () => void) {
  const detector = createGunDetector();
  const restartIdleTimer = createIdleTimer(GUN_IDLE_MS, () => deliver(detector.flush()));
  const heldKeys = createKeyHold();
  let fieldBeforeScan: FieldMemory | null = null;
  let isWanted = false;
  let viaInputMethod = false;

  function deliver(code: string | null) {
    if (code !== null && isWanted) listener?.(code);
  }

  function onKeyDown(event: KeyboardEvent) {
    // Autofill sends keydown events that have no key.
    if (!event.key || heldKeys.isReleased(event)) return;
    const { role, scanned } = detector.press(event);

    if (role === 'gun' && isWanted) {
      event.preventDefault();
      event.stopImmediatePropagation();
      fieldBeforeScan?.restoreAndAnnounce();
      fieldBeforeScan = null;
      heldKeys.drop();
    }
    if (role === 'first' || role === 'other') heldKeys.release();
    deliver(scanned);

    if (role === 'first') {
      isWanted = listener !== null;
      fieldBeforeScan = isWanted ? rememberFocusedField() : null;
      viaInputMethod = false;
    }
    const mayBeTyped = role === 'first' || role === 'unsure';
    if (mayBeTyped && isWanted && !fieldBeforeScan) heldKeys.hold(event);

    // eslint-disable-next-line @typescript-eslint/no-deprecated -- the only sign that Safari gives
    viaInputMethod ||= event.isComposing || event.key === 'Process' || event.keyCode === 229;
    if (role === 'gun' && isWanted && viaInputMethod) refuseText();

    restartIdleTimer();
  }

  window.addEventListener('keydown', onKeyDown, true);
}

/** Gives a function that undoes, unseen by React, whatever is written into a field just after. */
function guardFields(): () => void {
  let isRefusing = false;
  const restartLagTimer = createIdleTimer(INPUT_METHOD_LAG_MS, () => (isRefusing = false));
  let field: FieldMemory | null = null;

  function onBeforeInput() {
    field = isRefusing ? rememberFocusedField() : null;
  }

  function onInput(event: Event) {
    if (!field) return;
    event.stopImmediatePropagation();
    field.restore();
    field = null;
  }

  window.addEventListener('beforeinput', onBeforeInput, true);
  window.addEventListener('input', onInput, true);
  return () => {
    isRefusing = true;
    restartLagTimer();
  };
}
