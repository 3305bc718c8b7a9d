import { beijingTime } from './alipay/wire';

const BILLS_READY_AT = '09:30';
const DAY_MS = 86_400_000;

/** The money that a provider has moved, by the Beijing day on which it moved. */
export class Journal<Movement extends { at: Date }> {
  private readonly days = new Map<string, Movement[]>();

  constructor(private readonly now: () => Date) {}

  record(movement: Omit<Movement, 'at'>): void {
    const at = this.now();
    const day = beijingTime(at).slice(0, 10);
    if (!this.days.has(day)) this.days.set(day, []);
    this.days.get(day)?.push({ ...movement, at } as Movement);
  }

  of(day: string): Movement[] {
    return this.days.get(day) ?? [];
  }

  /** A day's bill is made the next morning. */
  isReady(day: string): boolean {
    return this.now().getTime() >= Date.parse(`${day}T${BILLS_READY_AT}+08:00`) + DAY_MS;
  }
}
