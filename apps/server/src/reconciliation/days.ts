import { HOUR, MINUTE } from '@phone-retail/core';

const BEIJING_OFFSET = 8 * HOUR;

/** How far our clock may lag the provider's. A trade this near midnight may be on the next bill. */
export const CLOCK_SLACK = 5 * MINUTE;

/** Both providers cut their days in Beijing time, whatever the company's zone. */
export const billDayOf = (instant: string, shiftMs = 0): string =>
  new Date(Date.parse(instant) + shiftMs + BEIJING_OFFSET).toISOString().slice(0, 10);

export const beginningOf = (day: string): string =>
  new Date(Date.parse(day) - BEIJING_OFFSET).toISOString();
