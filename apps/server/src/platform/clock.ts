export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** A running clock that can be moved, for tests and for writing the demo's history. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  set(instant: Date | string | number): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}

/** The ISO instant that lies `ms` after another. */
export const after = (instant: string, ms: number): string =>
  new Date(Date.parse(instant) + ms).toISOString();
