import { dayOf, DEFAULT_TIME_ZONE } from '@phone-retail/core';
import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for the shop's next day if it is that near, so that a test's sales stay in "today". */
export async function keepClearOfMidnight(testMs: number, onWait?: () => void): Promise<void> {
  const lastDay = dayOf(Date.now() + testMs, DEFAULT_TIME_ZONE);
  while (dayOf(Date.now(), DEFAULT_TIME_ZONE) < lastDay) {
    onWait?.();
    await sleep(200);
  }
}
