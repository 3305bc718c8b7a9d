import { characterOf, isModifier, isSuffix, type Keystroke } from './keys';

/** Guns type under 10 ms a key, or some 30 over Bluetooth. No person keeps up this pace. */
const MAX_MEAN_GAP_MS = 40;
/** A longer pause ends a run of keys that may yet be a person's. */
export const GUN_KEY_GAP_MS = 80;
/** A longer pause ends a run that is surely a gun's, for guns that send no suffix. */
export const GUN_IDLE_MS = 250;

/** The shortest code, when Enter or Tab follows it at the same pace. */
export const MIN_SCAN_LENGTH = 4;
/** Fingers can roll over a few keys at a gun's pace, but not over this many. */
const SURE_LENGTH = 6;
/** Beyond what any barcode holds. */
const MAX_SCAN_LENGTH = 8192;

export interface GunStep {
  /**
   * `first` and `unsure` keys may be a person's. A `gun` key must not reach the page, and
   * shows that all since the `first` were the gun's too.
   */
  role: 'first' | 'unsure' | 'gun' | 'modifier' | 'other';
  /** A code that this key ended, or showed to have ended. */
  scanned: string | null;
}

export interface GunDetector {
  press(stroke: Keystroke): GunStep;
  /** Call after GUN_IDLE_MS without a key. Gives the code, if a gun sent one with no suffix. */
  flush(): string | null;
}

interface Run {
  text: string;
  firstAt: number;
  lastAt: number;
  isSure: boolean;
}

/** Tells a scanner gun from a typist by pace alone. It reads no clock: keys bring their own time. */
export function createGunDetector(): GunDetector {
  let run: Run | null = null;
  let lastSuffixAt = -Infinity;

  function flush(): string | null {
    const ended = run;
    run = null;
    return ended?.isSure ? ended.text : null;
  }

  function press(stroke: Keystroke): GunStep {
    const at = stroke.timeStamp;
    const isStale = run && at - run.lastAt > (run.isSure ? GUN_IDLE_MS : GUN_KEY_GAP_MS);
    const earlier = isStale ? flush() : null;

    if (isModifier(stroke)) return { role: 'modifier', scanned: earlier };
    if (isSuffix(stroke)) return endRun(at) ?? { role: 'other', scanned: earlier };

    const character = characterOf(stroke);
    if (character === null) return { role: 'other', scanned: earlier ?? flush() };
    if (!run) {
      run = { text: character, firstAt: at, lastAt: at, isSure: false };
      return { role: 'first', scanned: earlier };
    }

    run.isSure ||= run.text.length + 1 >= SURE_LENGTH && keepsPace(run, at);
    if (run.text.length < MAX_SCAN_LENGTH) run.text += character;
    run.lastAt = at;
    return { role: run.isSure ? 'gun' : 'unsure', scanned: null };
  }

  function endRun(at: number): GunStep | null {
    // A gun set to end with CR and LF presses Enter twice.
    if (!run) return at - lastSuffixAt <= GUN_KEY_GAP_MS ? { role: 'gun', scanned: null } : null;

    run.isSure ||= run.text.length >= MIN_SCAN_LENGTH && keepsPace(run, at);
    const scanned = flush();
    if (scanned === null) return null;
    lastSuffixAt = at;
    return { role: 'gun', scanned };
  }

  return { press, flush };
}

const keepsPace = (run: Run, nextKeyAt: number): boolean =>
  (nextKeyAt - run.firstAt) / run.text.length <= MAX_MEAN_GAP_MS;
