import { GUN_KEY_GAP_MS } from '@phone-retail/core';
import { createIdleTimer } from './idle-timer';

/**
 * Outside text fields, keys work shortcuts and the cash keypad, which cannot be undone. So a key
 * that may be a gun's is kept from the page for the moment that it takes to tell.
 */
export function createKeyHold() {
  const held: KeyboardEvent[] = [];
  const released = new WeakSet<Event>();

  function release() {
    for (const original of held.splice(0)) {
      const copy = new KeyboardEvent('keydown', original);
      released.add(copy);
      original.target?.dispatchEvent(copy);
    }
  }

  const restartTimer = createIdleTimer(GUN_KEY_GAP_MS, release);
  // What was typed before a click must count before it.
  window.addEventListener('pointerdown', release, true);

  return {
    release,
    isReleased: (event: Event) => released.has(event),
    drop: () => void held.splice(0),
    hold(event: KeyboardEvent) {
      // Only the real key presses a focused button or scrolls the page.
      if (event.key === ' ') return;
      event.preventDefault();
      event.stopImmediatePropagation();
      held.push(event);
      restartTimer();
    },
  };
}
