import { playSound, vibrate } from './output';
import type { Feedback } from './tones';

export type { Feedback };

/** A sound and a buzz, so that eyes can stay on the box. Best effort: it never holds up a sale. */
export function playFeedback(feedback: Feedback): void {
  void Promise.allSettled([playSound(feedback), vibrate(feedback)]);
}
